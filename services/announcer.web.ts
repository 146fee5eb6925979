type NotifyingDocument = Document & { ariaNotify?: (message: string) => void };

// Screen readers observe only the live regions that exist before their text changes.
const liveRegion = document.createElement('div');
liveRegion.ariaLive = 'polite';
liveRegion.style.cssText = 'position:fixed;width:1px;height:1px;clip-path:inset(50%)';
document.body.append(liveRegion);

/** Has the screen reader speak `message`, through a live region in browsers without ariaNotify. */
export function announceMessage(message: string): void {
  const notifyingDocument: NotifyingDocument = document;
  if (notifyingDocument.ariaNotify) notifyingDocument.ariaNotify(message);
  else liveRegion.textContent = message;
}
