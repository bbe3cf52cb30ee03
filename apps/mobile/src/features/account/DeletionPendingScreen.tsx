/** Shown in place of the tabs while the account is being deleted. */
export function DeletionPendingScreen() {
  return null;
}
