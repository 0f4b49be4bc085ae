import { manual, topic } from './drafts';

export const TEXTS = {
  Kites: 'A kite is flown on a line from the ground, and its flier keeps well clear of wires.',
  Gliders: 'Every glider pilot picks a field early when the thermals weaken late in the day.',
  Balloons: 'Burners need fuel for the whole voyage, with a reserve against a calm over water.',
  Blimps: 'Ground crews walk an airship to its mast only after the gusts have died away.',
  Rockets: 'Launch pads stand on bare earth, far from dry grass and from all onlookers.',
};

/** A manual whose paragraphs have these titles, numbered 1-1-1 onwards. */
export const manualOf = (date, ...titles) =>
  manual(
    date,
    titles.map((title, index) => topic(`1-1-${index + 1}`, title, TEXTS[title])),
  );
