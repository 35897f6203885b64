/** Asks for a folder and writes a file there. Returns false if the user cancels. */
export type SaveToFolder = (name: string, text: string, mimeType: string) => Promise<boolean>;

/** Null, since the share sheet of iOS and a browser's download can both save locally. */
export const saveToFolder: SaveToFolder | null = null;
