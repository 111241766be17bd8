import { screen, within } from '@testing-library/react-native';

import { buildPatient, buildStage } from './builders';
import { renderApp } from './render-app';

/** Opens the Calculator on a patient whose only stage is built from the arguments. */
export function renderStage(type, inputs = {}, stageOverrides = {}, patientOverrides = {}) {
  const stages = [buildStage(type, inputs, stageOverrides)];
  return renderApp({
    route: '/calculator',
    patient: buildPatient({ stages, ...patientOverrides }),
  });
}

/** Returns what the result tile titled `label` reads after its title, such as "24 mmHg". */
export function getTileText(label) {
  const prefix = `${label}: `;
  const [tile] = screen
    .getAllByLabelText(prefix, { exact: false })
    .filter(({ props }) => getLabel(props).startsWith(prefix));
  return getLabel(tile.props).slice(prefix.length);
}

function getLabel(props) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns what the timer ring reads, such as "Countdown 1:30". */
export function getTimerText() {
  return getLabel(screen.getByRole('timer').props);
}

export function getTimerDigits() {
  return within(screen.getByRole('timer')).getByText(/^\d+:\d\d/);
}

export function getTabNames() {
  return screen.getAllByRole('tab').map(({ props }) => getLabel(props));
}

export function queryTimerChip() {
  return screen.queryByRole('button', { name: /^Show timer/ });
}
