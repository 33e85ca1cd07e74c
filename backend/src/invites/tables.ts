export interface Invite {
  tokenHash: string;
  scopeId: string;
  /** The one placeholder that it is for. Null lets anyone with the link in. */
  memberId: string | null;
  createdBy: string;
  expiresAt: Date;
}

export interface InviteTables {
  invites: Invite;
}
