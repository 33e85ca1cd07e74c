/** Leaves the app for the bank's approval page. The outcome comes back in the bank screen's address. */
export async function visitBank(approvalUrl: string): Promise<null> {
  window.location.assign(approvalUrl);
  return null;
}
