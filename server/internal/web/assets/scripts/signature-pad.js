const MAX_SIGNATURE_PATH_LENGTH = 30000;

/** Records pointer strokes as SVG path data in its hidden input. */
class SignaturePad extends HTMLElement {
  connectedCallback() {
    this.surface = this.querySelector('svg');
    this.input = this.querySelector('input');
    this.clearButton = this.querySelector('button');

    this.surface.addEventListener('pointerdown', event => {
      if (event.isPrimary && event.button === 0) {
        this.surface.setPointerCapture(event.pointerId);
        const point = this.formatPoint(event);
        this.appendPath(`M${point}L${point}`);
      }
    });
    this.surface.addEventListener('pointermove', event => {
      if (event.isPrimary && this.surface.hasPointerCapture(event.pointerId)) {
        this.appendPath(`L${this.formatPoint(event)}`);
      }
    });
    this.clearButton.addEventListener('click', () => this.setPath(''));
    this.setPath(this.input.value);
  }

  /**
   * Returns the position of event as integer coordinates inside the viewBox.
   * @param {PointerEvent} event
   */
  formatPoint(event) {
    const bounds = this.surface.getBoundingClientRect();
    const { width, height } = this.surface.viewBox.baseVal;
    const clampRatio = ratio => Math.min(Math.max(ratio, 0), 1);
    const x = clampRatio((event.clientX - bounds.x) / bounds.width) * width;
    const y = clampRatio((event.clientY - bounds.y) / bounds.height) * height;
    return `${Math.round(x)} ${Math.round(y)}`;
  }

  /** @param {string} commands */
  appendPath(commands) {
    const pathData = this.input.value + commands;
    if (pathData.length <= MAX_SIGNATURE_PATH_LENGTH) {
      this.setPath(pathData);
    }
  }

  /** @param {string} pathData */
  setPath(pathData) {
    this.input.value = pathData;
    this.surface.firstElementChild.setAttribute('d', pathData);
    this.clearButton.hidden = pathData === '';
  }
}

customElements.define('signature-pad', SignaturePad);
