import { createFakeServices } from '@test/fakes/fake-services';
import { buildReferencePatient } from '@test/support/builders';
import { launchApp, relaunchApp, renderApp, tap } from '@test/support/render-app';
import { screen } from '@testing-library/react-native';

describe('first launch', () => {
  it('disables the other screens until the disclaimer is accepted', async () => {
    await launchApp(createFakeServices());
    expect(screen.getByRole('button', { name: 'Patient / Basic Data' })).toBeDisabled();
    await tap('I understand');
    expect(screen.getByRole('button', { name: 'Patient / Basic Data' })).toBeEnabled();
  });

  it('sends a link to another screen to Home', async () => {
    await launchApp(createFakeServices(), { route: '/calculator' });
    expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
  });

  it('asks for the disclaimer only once', async () => {
    const services = await launchApp(createFakeServices());
    await tap('I understand');
    await relaunchApp(services);
    expect(screen.queryByRole('button', { name: 'I understand' })).toBeNull();
  });
});

it('says that no patient is open', async () => {
  await renderApp();
  expect(screen.getByText('No patient open')).toBeVisible();
});

it('summarizes the open patient', async () => {
  await renderApp({ patient: buildReferencePatient() });
  expect(screen.getByText('RH-0142')).toBeVisible();
  expect(screen.getByText('Female · 72 y · BSA 2.0 m² · On table 09:12')).toBeVisible();
});

it('leads an unknown route to Home', async () => {
  await renderApp({ route: '/no-such-screen' });
  expect(screen.getByText('No patient open')).toBeVisible();
});
