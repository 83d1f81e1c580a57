/** Opens the print dialog. Without JavaScript the stylesheet hides it. */
class PrintButton extends HTMLElement {
  connectedCallback() {
    this.addEventListener('click', () => window.print());
  }
}

customElements.define('print-button', PrintButton);
