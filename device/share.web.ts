/** Long enough for a browser that asks where to save. */
const LINK_LIFETIME_MS = 60_000;

export function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFETIME_MS);
}

export async function shareText(name: string, text: string, mimeType: string): Promise<void> {
  download(name, new Blob([text], { type: mimeType }));
}
