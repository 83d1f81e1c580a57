const MAX_PHOTO_COUNT = 5;
const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Returns file as an upright JPEG whose longer edge is at most MAX_EDGE_PX.
 * Rejects when the browser cannot decode file.
 * @param {File} file
 * @returns {Promise<File>}
 */
async function downscalePhoto(file) {
  const bitmap = await createImageBitmap(file);
  const longerEdge = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, MAX_EDGE_PX / longerEdge);
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(bitmap.width * scale));
  canvas.height = Math.max(1, Math.round(bitmap.height * scale));

  const context = canvas.getContext('2d');
  context.fillStyle = '#fff';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  const blob = await new Promise(resolve => {
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY);
  });
  return new File([blob], 'photo.jpg', { type: blob.type });
}

/** Adds previews, removal and downscaling to the file input that it contains. */
class PhotoPicker extends HTMLElement {
  /** @type {Map<Element, File>} */
  filesByPreview = new Map();
  /** @type {Promise<void> | null} Set while photos are being downscaled. */
  pendingTask = null;

  connectedCallback() {
    this.input = this.querySelector('input[type=file]');
    this.status = this.querySelector('[role=status]');
    this.input.addEventListener('change', () => this.queueSelection());
    this.input.form.addEventListener('submit', event =>
      this.deferSubmit(event),
    );
    this.addEventListener('click', event => {
      if (event.target.closest('.photo-remove')) {
        this.removePreview(event.target.closest('.photo'));
      }
    });
  }

  async queueSelection() {
    const task = this.addFiles([...this.input.files], this.pendingTask);
    this.pendingTask = task;
    await task;
    if (this.pendingTask === task) {
      this.pendingTask = null;
    }
  }

  /**
   * @param {File[]} files
   * @param {Promise<void> | null} previousTask
   */
  async addFiles(files, previousTask) {
    await previousTask;
    this.status.textContent = '';
    for (const file of files) {
      if (this.querySelectorAll('.photo').length >= MAX_PHOTO_COUNT) {
        this.status.textContent = `You can add up to ${MAX_PHOTO_COUNT} photos here.`;
        break;
      }
      try {
        this.addPreview(await downscalePhoto(file));
      } catch {
        this.status.textContent = `We couldn’t open ${file.name}. Use a JPEG, PNG or WebP photo.`;
      }
    }
    this.syncInput();
  }

  /** @param {File} file */
  addPreview(file) {
    const template = this.querySelector('template');
    const preview = template.content.firstElementChild.cloneNode(true);
    template.before(preview);
    preview.querySelector('img').src = URL.createObjectURL(file);
    this.filesByPreview.set(preview, file);
  }

  /** @param {Element} preview */
  removePreview(preview) {
    URL.revokeObjectURL(preview.querySelector('img').src);
    this.filesByPreview.delete(preview);
    preview.remove();
    this.status.textContent = '';
    this.syncInput();
    this.input.focus();
  }

  syncInput() {
    const transfer = new DataTransfer();
    this.filesByPreview.forEach(file => transfer.items.add(file));
    this.input.files = transfer.files;
  }

  /** @param {SubmitEvent} event */
  async deferSubmit(event) {
    if (this.pendingTask) {
      event.preventDefault();
      event.stopImmediatePropagation();
      await this.pendingTask;
      this.input.form.requestSubmit(event.submitter);
    }
  }
}

customElements.define('photo-picker', PhotoPicker);
