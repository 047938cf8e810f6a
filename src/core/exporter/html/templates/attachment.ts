import { MEDIA_LABELS } from '../../../chat/media-labels';
import type { MediaType } from '../../../chat/model';
import { formatBytes, formatDuration } from '../../../format/quantities';
import { getChosenFileName } from '../../../parser/media-names';
import type { DocumentAttachment } from '../../document/model';
import type { EmbeddedImage, EmbeddedMedia } from '../embed-media';
import { html, SafeHtml } from '../safe-html';
import { renderIcon } from './icons';

const PLACEHOLDER_REASONS = { excluded: 'left out', missing: 'not included', included: 'could not be read' };

function renderImage(type: MediaType, { format, base64, widthPx, heightPx }: EmbeddedImage): SafeHtml {
  const source = html`data:image/${format};base64,${new SafeHtml(base64)}`;
  const image = html`<img alt="${MEDIA_LABELS[type]}" width="${widthPx}" height="${heightPx}" src="${source}">`;
  if (type === 'sticker') return html`<div class="sticker">${image}</div>`;
  const ratio = (widthPx / heightPx).toFixed(3);
  return html`<label class="photo${format === 'png' && ' transparent'}" style="--ratio:${ratio}"><input type="checkbox" aria-label="Enlarge photo">${image}</label>`;
}

function renderChosenName(attachment: DocumentAttachment): SafeHtml | null {
  const fileName = getChosenFileName(attachment);
  return fileName === null ? null : html`<small class="file-name">${fileName}</small>`;
}

function describeFile({ type, file }: DocumentAttachment, durationSec: number | null): string {
  const facts = [
    MEDIA_LABELS[type],
    durationSec !== null && formatDuration(durationSec),
    file && formatBytes(file.bytes),
  ];
  return facts.filter(Boolean).join(' · ');
}

function renderTile(attachment: DocumentAttachment, durationSec: number | null): SafeHtml {
  const name = attachment.fileName ?? MEDIA_LABELS[attachment.type];
  const details = describeFile(attachment, durationSec);
  return html`<div class="tile">${renderIcon(attachment.type)}<div><b>${name}</b> <small>${details}</small></div></div>`;
}

function renderPlaceholder({ type, status, fileName }: DocumentAttachment): SafeHtml {
  const label = `${MEDIA_LABELS[type]} ${PLACEHOLDER_REASONS[status]}`;
  const name = fileName !== null && html` <small>${fileName}</small>`;
  return html`<div class="tile placeholder">${renderIcon(type)}<div>${label}${name}</div></div>`;
}

export function renderAttachment(attachment: DocumentAttachment, media: EmbeddedMedia | null): SafeHtml {
  switch (media?.kind) {
    case 'image':
      return html`${renderImage(attachment.type, media)}${renderChosenName(attachment)}`;
    case 'audio':
      return html`<div class="voice">${media.player}<small>${describeFile(attachment, media.durationSec)}</small></div>${renderChosenName(attachment)}`;
    case 'tile':
      return renderTile(attachment, media.durationSec);
    default:
      return renderPlaceholder(attachment);
  }
}
