import { heightOf, widthOf, type Box } from '../layout/boxes';
import { boxAround, type Point } from './boxes';
import {
  areaScale,
  IMAGE,
  matrixOf,
  pageArea,
  PATH,
  place,
  TEXT,
  type ListedPage,
  type Matrix,
} from './page-objects';
import { scratchFloat, scratchInteger, type PdfPage } from './pdfium';

/** A picture, or one unbroken stretch of a path. */
export interface Shape extends Box {
  object: number;
  kind: 'picture' | 'outline' | 'solid';
  isStroked: boolean;
  /** The breadth of the pen, or of the shape if it is solid. */
  thickness: number;
  /** False for a background, which is painted before any text is. */
  followsText: boolean;
}

export type Artwork = ReturnType<typeof readArtwork>;

/** Browsers round a line's ends to whole pixels. */
export const PIXEL_POINTS = 0.8;
const MOVE = 2;
/** Rules and boxes have no more segments than this. */
const BOX_SEGMENTS = 5;
/** Bounds the work on a map or a page of outlined letters. */
const MAX_TRACED_SEGMENTS = 20_000;

const traceStretches = (pdfPage: PdfPage, object: number, matrix: Matrix) => {
  const { direct: api, scratch } = pdfPage;
  const stretches: Point[][] = [];
  for (let index = 0, count = api.FPDFPath_CountSegments(object); index < count; index++) {
    const segment = api.FPDFPath_GetPathSegment(object, index);
    if (api.FPDFPathSegment_GetType(segment) === MOVE) stretches.push([]);
    api.FPDFPathSegment_GetPoint(segment, scratch, scratch + 4);
    stretches.at(-1)?.push(place(matrix, scratchFloat(pdfPage, 0), scratchFloat(pdfPage, 1)));
  }
  return stretches;
};

export const paintOf = (pdfPage: PdfPage, object: number, matrix: Matrix) => {
  const { direct: api, scratch } = pdfPage;
  api.FPDFPath_GetDrawMode(object, scratch, scratch + 4);
  api.FPDFPageObj_GetStrokeWidth(object, scratch + 8);
  const kind = scratchInteger(pdfPage, 0) ? 'solid' : 'outline';
  const isStroked = scratchInteger(pdfPage, 1) !== 0;
  const pen = isStroked ? scratchFloat(pdfPage, 2) * Math.sqrt(areaScale(matrix)) : 0;
  return { kind, isStroked, pen } as const;
};

const tracePath = (
  pdfPage: PdfPage,
  object: number,
  matrix: Matrix,
  followsText: boolean,
): Shape[] => {
  const { kind, isStroked, pen } = paintOf(pdfPage, object, matrix);
  return traceStretches(pdfPage, object, matrix).map((points) => {
    const box = boxAround(points);
    const { left, top, right, bottom } = box;
    const thickness = pen + (kind === 'solid' ? Math.min(widthOf(box), heightOf(box)) : 0);
    return { left, top, right, bottom, object, kind, isStroked, thickness, followsText };
  });
};

/** What a page shows besides text, and the order in which everything on it is painted. */
export const readArtwork = (pdfPage: ListedPage) => {
  const shapes: Shape[] = [];
  let hasText = false;
  let imageArea = 0;
  let allSegments = 0;
  let curveSegments = 0;

  for (const { object, type, outer } of pdfPage.objects) {
    hasText ||= type === TEXT;
    if (type === PATH) {
      const segments = pdfPage.direct.FPDFPath_CountSegments(object);
      if (segments > BOX_SEGMENTS) curveSegments += segments;
      if ((allSegments += segments) > MAX_TRACED_SEGMENTS) continue;
      shapes.push(...tracePath(pdfPage, object, matrixOf(pdfPage, object, outer), hasText));
    } else if (type === IMAGE) {
      const matrix = matrixOf(pdfPage, object, outer);
      imageArea += areaScale(matrix);
      const box = boxAround([place(matrix, 0, 0), place(matrix, 1, 1)]);
      shapes.push({
        ...box,
        object,
        kind: 'picture',
        isStroked: false,
        thickness: Infinity,
        followsText: hasText,
      });
    }
  }

  let order: Map<number, number> | undefined;
  const isPaintedOver = (upper: { object: number }, lower: { object: number }) => {
    order ??= new Map(pdfPage.objects.map(({ object }, index) => [object, index]));
    return (order.get(upper.object) ?? 0) > (order.get(lower.object) ?? Infinity);
  };
  return { shapes, isPaintedOver, imageShare: imageArea / pageArea(pdfPage), curveSegments };
};

/** Each part runs from 0 to 1. */
export const colorOf = (pdfPage: PdfPage, { object, kind }: Shape) => {
  const { direct: api, scratch } = pdfPage;
  const read = kind === 'solid' ? api.FPDFPageObj_GetFillColor : api.FPDFPageObj_GetStrokeColor;
  const isSet = read(object, scratch, scratch + 4, scratch + 8, scratch + 12);
  const part = (index: number) => (isSet ? scratchInteger(pdfPage, index) / 255 : 0);
  return { red: part(0), green: part(1), blue: part(2), opacity: isSet ? part(3) : 1 };
};
