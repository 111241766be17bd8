import { type Content, isolateText } from './markup';

const LOAD_SUFFIX_PATTERN = / \d+ W$/;

/** The load stays outside the isolated label, where a right-to-left one would make it "W 20". */
export function renderStageTitle(title: string): Content {
  const label = title.replace(LOAD_SUFFIX_PATTERN, '');
  return [isolateText(label), title.slice(label.length)];
}
