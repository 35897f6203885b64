/** Android's manifest switches backup off, and a browser has none. */
export async function keepOutOfCloudBackup(): Promise<void> {}
