import html2canvas from 'html2canvas-pro';
import type { ViewCapture } from '../../src/services/viewCapture/ViewCapture';

/** In the preview, a view's ref is its DOM element. */
export const drawElement: ViewCapture['capturePng'] = async (view, { width }) => {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, { scale: width / element.offsetWidth, logging: false });
  return canvas.toDataURL('image/png').replace(/^.*,/, '');
};
