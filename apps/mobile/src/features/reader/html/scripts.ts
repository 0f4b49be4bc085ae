// Text on phones has no vertical alignment, so raised and lowered text uses Unicode's own forms.
const formsOf = (plain: string, shifted: string) =>
  new Map([...plain].map((character, index) => [character, shifted.charAt(index)]));

const RAISED = formsOf(
  '0123456789+-−–=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUVW ,./*†‡°∘®™',
  '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ ˒˙⁄*†‡°°®™',
);
const LOWERED = formsOf('0123456789', '₀₁₂₃₄₅₆₇₈₉');

/** The same text, character for character, or nothing when one of them has no such form. */
export function shiftText(text: string, tag: 'sup' | 'sub'): string | undefined {
  const forms = [...text].map((character) => (tag === 'sup' ? RAISED : LOWERED).get(character));
  return forms.includes(undefined) ? undefined : forms.join('');
}
