import type {PaperWidthMm} from '../../../store/printerStore';
import type {ReceiptContent, ReceiptRow, ReceiptSection} from './receiptContent';

/** A thermal print head covers 48 mm of a 58 mm roll, and 72 mm of an 80 mm roll. */
const PAPER_LAYOUTS: Record<PaperWidthMm, {marginMm: number; fontSizePx: number}> = {
  58: {marginMm: 5, fontSizePx: 11},
  80: {marginMm: 4, fontSizePx: 13},
};
/** CSS has no page size with a fixed width and an automatic height. */
const PAGE_HEIGHT_MM = 279;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

/** Every text of the body passes through here, so none can be read as markup. */
function renderText(tag: string, text: string | undefined): string {
  return text ? `<${tag}><bdi>${escapeHtml(text)}</bdi></${tag}>` : '';
}

function renderRow({label, value, details = [], isTotal}: ReceiptRow): string {
  const cells = renderText('dt', label) + renderText('dd', value);
  const detailLines = details.map(detail => renderText('p', detail)).join('');
  return `<div class="${isTotal ? 'row total' : 'row'}"><dl>${cells}</dl>${detailLines}</div>`;
}

function renderSection({title, rows}: ReceiptSection): string {
  return `<section>${renderText('h3', title)}${rows.map(renderRow).join('')}</section>`;
}

export function renderReceiptHtml(content: ReceiptContent, paperWidthMm: PaperWidthMm): string {
  const {marginMm, fontSizePx} = PAPER_LAYOUTS[paperWidthMm];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(content.title)}</title>
<style>
@page { size: ${paperWidthMm}mm ${PAGE_HEIGHT_MM}mm; margin: 0 }
* { box-sizing: border-box; margin: 0 }
body { max-width: ${paperWidthMm}mm; padding: 4mm ${marginMm}mm 8mm; color: #000; background: #fff;
  font: ${fontSizePx}px/1.3 Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere }
header, footer { padding: .6em 0; text-align: center }
h1 { font-size: 1.45em }
h2 { margin-top: .5em; font-size: 1.15em }
h3 { margin-bottom: .2em; font-size: .9em; text-transform: uppercase }
section, footer { padding: .5em 0; border-top: 1px dashed #000 }
.row { padding: .15em 0; break-inside: avoid }
.row p { padding-left: .8em; font-size: .9em; white-space: pre-line }
.total dl { font-size: 1.2em; font-weight: bold }
dl { display: flex; gap: .6em }
dt { flex: 1; white-space: pre-line }
dd { max-width: 70%; text-align: right; font-variant-numeric: tabular-nums }
</style>
</head>
<body>
<header>
${renderText('h1', content.businessName)}
${renderText('p', content.branchName)}
${renderText('h2', content.title)}
</header>
${content.sections.map(renderSection).join('\n')}
${renderText('footer', content.footer)}
</body>
</html>`;
}
