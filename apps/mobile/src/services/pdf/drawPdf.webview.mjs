/* global document, IntersectionObserver, pdfjsLib, window */

const WIDEST_CANVAS = 1600;
const main = document.querySelector('main');
const status = document.querySelector('[role=status]');

const append = (parent, tag, properties) =>
  parent.appendChild(Object.assign(document.createElement(tag), properties));

const showFailure = (error) => {
  if (error instanceof pdfjsLib.RenderingCancelledException) return;
  status.textContent = 'This PDF could not be shown. Regenerate it, or share it to another app.';
  main.prepend(status);
};

// Twice the screen's pixels, to stay sharp when zoomed.
const canvasWidth = (sheet) =>
  Math.min(WIDEST_CANVAS, 2 * sheet.clientWidth * window.devicePixelRatio);

// A drawn page takes 13 MB, so only those near the screen keep their canvas.
const drawWhileNear = (page, pageWidth, sheet) => {
  let canvas, drawing;
  const follow = (entries) => {
    drawing?.cancel();
    if (canvas) canvas.width = 0;
    sheet.replaceChildren();
    if (!entries.at(-1).isIntersecting) return;
    const viewport = page.getViewport({ scale: canvasWidth(sheet) / pageWidth });
    canvas = append(sheet, 'canvas', { width: viewport.width, height: viewport.height });
    drawing = page.render({ canvas, viewport });
    drawing.promise.catch(showFailure);
  };
  new IntersectionObserver(follow, { root: document, rootMargin: '100%' }).observe(sheet);
};

// Not getTextContent, which loops over this stream in a way that iOS's web view cannot.
const readText = async (page) => {
  let text = '';
  const write = ({ items }) => {
    for (const { str, hasEOL } of items) text += hasEOL ? `${str} ` : str;
  };
  await page.streamTextContent().pipeTo(new WritableStream({ write }));
  return text;
};

const addPage = async (pdf, number) => {
  const page = await pdf.getPage(number);
  const { width, height } = page.getViewport({ scale: 1 });
  const textContent = await readText(page);
  const figure = append(main, 'figure');
  drawWhileNear(page, width, append(figure, 'div', { style: `aspect-ratio: ${width / height}` }));
  append(figure, 'p', { className: 'spoken', textContent });
  append(figure, 'figcaption', { textContent: `Page ${number} of ${pdf.numPages} · Tap to zoom` });
};

const toggleZoom = ({ pageX, pageY, clientX, clientY }) => {
  const before = main.getBoundingClientRect();
  main.classList.toggle('zoomed');
  const after = main.getBoundingClientRect();
  window.scrollTo(
    (pageX * after.width) / before.width - clientX,
    (pageY * after.height) / before.height - clientY,
  );
};

const addPages = async (data) => {
  const verbosity = pdfjsLib.VerbosityLevel.ERRORS;
  const pdf = await pdfjsLib.getDocument({ data, isEvalSupported: false, verbosity }).promise;
  status.remove();
  for (let number = 1; number <= pdf.numPages; number++) await addPage(pdf, number);
};

export const showPdf = (base64) => {
  main.addEventListener('click', toggleZoom);
  addPages(atob(base64)).catch(showFailure);
};
