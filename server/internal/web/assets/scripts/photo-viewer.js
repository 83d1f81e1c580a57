const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** Shows the links of one data-viewer set full screen, on a swipeable track. */
class PhotoViewer extends HTMLElement {
  /** @type {HTMLAnchorElement[]} */
  links = [];

  connectedCallback() {
    this.dialog = this.querySelector('dialog');
    this.track = this.querySelector('.viewer-track');
    this.track.addEventListener('scroll', () => this.updateLabels());
    this.closest('main').addEventListener('click', event =>
      this.handleClick(event),
    );
    this.addEventListener('keydown', event => {
      if (event.key in STEP_BY_KEY) {
        event.preventDefault();
        this.showPhoto(this.getIndex() + STEP_BY_KEY[event.key]);
      }
    });
  }

  /** @param {MouseEvent} event */
  handleClick(event) {
    const link = event.target.closest('a[data-viewer]');
    const stepButton = event.target.closest('[data-step]');
    if (link && !event.metaKey && !event.ctrlKey) {
      event.preventDefault();
      this.openLink(link);
    } else if (stepButton) {
      this.showPhoto(this.getIndex() + Number(stepButton.dataset.step));
    } else if (event.target.closest('[data-close]')) {
      this.dialog.close();
    }
  }

  /** @param {HTMLAnchorElement} selectedLink */
  openLink(selectedLink) {
    const selector = `a[data-viewer="${selectedLink.dataset.viewer}"]`;
    this.links = [...document.querySelectorAll(selector)];
    const images = this.links.map(link => {
      const image = new Image();
      image.loading = 'lazy';
      image.alt = link.querySelector('img').alt;
      image.src = link.href;
      return image;
    });
    this.track.replaceChildren(...images);
    this.dialog.showModal();
    this.showPhoto(this.links.indexOf(selectedLink));
  }

  /** @param {number} index Wraps around at both ends. */
  showPhoto(index) {
    const wrappedIndex = (index + this.links.length) % this.links.length;
    this.track.scrollLeft = wrappedIndex * this.track.clientWidth;
    this.updateLabels();
  }

  /** @returns {number} 0 while the dialog is closed. */
  getIndex() {
    return Math.round(this.track.scrollLeft / this.track.clientWidth) || 0;
  }

  updateLabels() {
    const index = this.getIndex();
    const position = `${index + 1} of ${this.links.length}`;
    const caption = this.links[index]?.dataset.caption ?? '';
    this.querySelector('[data-position]').textContent = position;
    this.querySelector('[aria-live]').textContent = caption;
  }
}

customElements.define('photo-viewer', PhotoViewer);
