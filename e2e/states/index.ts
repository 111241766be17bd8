import { readdirSync } from 'node:fs';

/** Every `*.states.ts` file exports `states`: a map from a name to a function that opens it. */
export const screenStates = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.states.ts'))
  .flatMap((fileName) => Object.entries(require(`./${fileName}`).states));

/** Waits until fonts have loaded and a sheet has finished moving. */
export async function waitForStableScreen(page) {
  await page.getByRole('heading').first().waitFor();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(600);
}
