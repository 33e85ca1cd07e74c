export interface SandboxBank {
  /** The value for BANKS_FILE. */
  banksFile: string | undefined;
  close(): Promise<void>;
}

export async function startSandboxBank(_directory: string): Promise<SandboxBank> {
  return { banksFile: undefined, close: async () => undefined };
}
