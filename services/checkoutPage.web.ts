/** Navigates the current tab, because a browser blocks a pop-up that opens after a request. */
export async function openCheckoutPage(checkoutUrl: string): Promise<void> {
  window.location.assign(checkoutUrl);
}
