const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

/** Shows the links of one data-viewer set full screen, on a swipeable track. */
class PhotoViewer extends HTMLElement {
  /** @type {HTMLAnchorElement[]} */
  links = [];
  index = 0;
  trackWidth = 0;

  connectedCallback() {
    this.dialog = this.querySelector('dialog');
    this.track = this.querySelector('.viewer-track');
    this.track.addEventListener('scroll', () => this.handleScroll());
    new ResizeObserver(() => this.showPhoto(this.index)).observe(this.track);
    this.closest('main').addEventListener('click', event =>
      this.handleClick(event),
    );
    this.addEventListener('keydown', event => {
      if (event.key in STEP_BY_KEY) {
        event.preventDefault();
        this.showPhoto(this.index + STEP_BY_KEY[event.key]);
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
      this.showPhoto(this.index + Number(stepButton.dataset.step));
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
    this.index = (index + this.links.length) % this.links.length;
    this.trackWidth = this.track.clientWidth;
    this.track.scrollLeft = this.index * this.trackWidth;
    this.updateLabels();
  }

  /** Ignores the scroll that a resize causes, so rotation keeps the photo. */
  handleScroll() {
    if (this.track.clientWidth === this.trackWidth) {
      this.index = Math.round(this.track.scrollLeft / this.trackWidth);
      this.updateLabels();
    }
  }

  updateLabels() {
    const position = `${this.index + 1} of ${this.links.length}`;
    const caption = this.links[this.index]?.dataset.caption ?? '';
    this.querySelector('[data-position]').textContent = position;
    this.querySelector('[aria-live]').textContent = caption;
  }
}

customElements.define('photo-viewer', PhotoViewer);
