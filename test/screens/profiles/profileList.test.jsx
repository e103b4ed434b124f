import {act, fireEvent, screen} from '@testing-library/react-native';
import {getOwnerKey} from '../../../src/utils/ownerKeys';
import {buildProfile} from '../../fakes/builders';
import {createFakeServices} from '../../fakes/createFakeServices';
import {renderApp} from '../../renderApp';
import {pressButton, pressSheetButton} from '../../userActions';

const profile = buildProfile();

const queryRow = name => screen.queryByRole('button', {name});

async function chooseRowAction(label) {
  await pressButton(`Options for ${profile.name}`);
  await pressSheetButton(label);
}

test('acceptance check 1: a fresh installation shows the empty state and "New profile"', async () => {
  await renderApp();

  expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'New profile'})).toBeOnTheScreen();
});

test('shows a name of the maximum length in full', async () => {
  const name = 'Championship final, north touchline cam2';

  await renderApp({profiles: [buildProfile({name})]});

  expect(screen.getByText(name)).toBeOnTheScreen();
});

describe('while reading storage', () => {
  let services;

  beforeEach(() => {
    services = createFakeServices();
  });

  test('shows a placeholder until the read ends', async () => {
    jest.spyOn(services.storage, 'getMany').mockReturnValue(new Promise(() => {}));

    await renderApp({services});

    expect(screen.getByRole('progressbar', {name: 'Loading profiles'})).toBeOnTheScreen();
  });

  test('offers to repeat a failed read', async () => {
    jest.spyOn(services.storage, 'getMany').mockRejectedValueOnce(new Error('database is locked'));
    await renderApp({services, profiles: [profile]});

    await pressButton('Try again');

    expect(queryRow(profile.name)).toBeOnTheScreen();
  });

  test('reports an unreadable profile', async () => {
    await services.storage.setItem(getOwnerKey(profile.ownerId, 'profiles/1'), '{');

    await renderApp({services});

    expect(screen.getByText('1 profile can’t be read')).toBeOnTheScreen();
  });
});

describe('with a saved profile', () => {
  let services;

  beforeEach(async () => {
    ({services} = await renderApp({profiles: [profile]}));
  });

  test('the row shows mode, address and format', () => {
    expect(queryRow(profile.name)).toHaveTextContent(
      /Streamer · studio.example.com:9000.*H.264.*720p.*30 fps/,
    );
  });

  test('the list stays available offline', () => {
    act(() => services.network.update({isOnline: false}));

    expect(screen.getByText('No network')).toBeOnTheScreen();
    expect(queryRow(profile.name)).toBeOnTheScreen();
  });

  test('a swiped row offers its actions', () => {
    fireEvent(queryRow(profile.name), 'swipeableWillOpen');

    expect(screen.getAllByRole('button', {name: /^(Edit|Duplicate|Delete)$/})).toHaveLength(3);
  });

  test('Duplicate adds a copy', async () => {
    await chooseRowAction('Duplicate');

    expect(queryRow('Evening news copy')).toBeOnTheScreen();
  });

  test('Delete removes the profile after confirmation', async () => {
    await chooseRowAction('Delete');
    await pressSheetButton('Delete profile');

    expect(screen.getByText('No profiles yet')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the profile', async () => {
    await chooseRowAction('Delete');
    await pressSheetButton('Cancel');

    expect(queryRow(profile.name)).toBeOnTheScreen();
  });
});
