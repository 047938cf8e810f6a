/** Separates a control from the bubbles that scroll below it. */
export const FLOATING_STYLE = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)' };
