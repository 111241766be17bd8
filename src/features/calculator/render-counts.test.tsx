import { buildPatient, buildStage } from '@test/support/builders';
import { advanceTime, renderApp, tap } from '@test/support/render-app';
import { fireEvent, screen } from '@testing-library/react-native';

/* Every visible string is rendered by `Text`, and every input by `TextField`. */
const mockRenderedTexts = [];
const mockRenderedFields = [];

jest.mock('@/ui/text', () => ({
  Text(props) {
    mockRenderedTexts.push(props.children);
    return jest.requireActual('@/ui/text').Text(props);
  },
}));

jest.mock('@/ui/text-field', () => ({
  TextField(props) {
    mockRenderedFields.push(props.label);
    return jest.requireActual('@/ui/text-field').TextField(props);
  },
}));

function clearRenderLog() {
  mockRenderedTexts.length = 0;
  mockRenderedFields.length = 0;
}

beforeEach(async () => {
  const otherStages = Array.from({ length: 29 }, () => buildStage('other'));
  const stages = [buildStage('exercise', { wattLoad: 20, dpap: 1, pcwp: 1 }), ...otherStages];
  await renderApp({ route: '/calculator', patient: buildPatient({ stages }) });
  await tap('Start');
  await advanceTime(1200);
  clearRenderLog();
});

it('renders each time display once per second, and nothing else', async () => {
  const homeChipText = '20 W · 1:28';
  for (let tickCount = 0; tickCount < 4; tickCount += 1) await advanceTime(250);
  expect(mockRenderedFields).toEqual([]);
  expect(mockRenderedTexts.sort()).toEqual(
    ['09:50:02', '1:28', 'Countdown', 'Total', '0:02', 'At this load', '0:02', homeChipText].sort(),
  );
});

it('renders one field for a keystroke that changes no result', () => {
  fireEvent.changeText(screen.getByLabelText('SpO₂'), '9');
  expect(mockRenderedFields).toEqual(['SpO₂ %']);
  expect(mockRenderedTexts).toEqual(['SpO₂ %']);
});

it('renders one field and the changed results for a keystroke in sPAP', () => {
  fireEvent.changeText(screen.getByLabelText('sPAP'), '7');
  expect(mockRenderedFields).toEqual(['sPAP']);
  const labels = mockRenderedTexts.filter((text) => /^[a-z]?[A-Z]{2}\S*$/.test(text));
  expect(labels.sort()).toEqual(['PVR', 'TPG', 'TPG', 'mPAP', 'mPAP', 'sPAP']);
});
