/**
 * `is_news` is set from a swap until the user has been told of it. `changed_in` is the edition that
 * last reworded a highlight's sentence or took its words away.
 */
export const ADD_UPDATE_MARKS = `
ALTER TABLE edition_pair ADD COLUMN is_news INTEGER NOT NULL DEFAULT 0;
ALTER TABLE change_record ADD COLUMN seen INTEGER NOT NULL DEFAULT 0;
ALTER TABLE change_record ADD COLUMN gist TEXT;
ALTER TABLE change_record ADD COLUMN gist_checksum INTEGER;
ALTER TABLE highlight ADD COLUMN changed_in TEXT;`;
