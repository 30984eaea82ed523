import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../test/fakeServices';
import { createPersonalContact, createPersonalContacts } from '../../../test/personalFixture';
import {
  fill,
  findButton,
  launchApp,
  press,
  queryButton,
  restartApp,
} from '../../../test/renderApp';

const SITA = 'Sita (invented)';

async function fillNewContact(phone = '9800000000') {
  await press('Add someone to call in an emergency');
  await fill('Name', SITA);
  await fill('Phone', phone);
}

async function saveAndReturnHome() {
  await press('Save');
  await findButton(/^Call Sita/);
}

async function pickPhoto(buttonName = 'Add a photo') {
  await press(buttonName);
  await press('Choose from library');
  await waitFor(() => expect(queryButton('Choose from library')).not.toBeOnTheScreen());
}

async function openEditForm() {
  await press('See all');
  await press(`Edit ${SITA}`);
  await screen.findByText('Edit contact');
}

async function addContactWithPhoto() {
  const services = await launchApp();
  await fillNewContact();
  await pickPhoto();
  await saveAndReturnHome();
  const [fileName] = await services.photos.listFileNames();
  return { services, fileName };
}

function expectPhotoFiles(services: FakeServices, fileNames: string[]) {
  return waitFor(async () => expect(await services.photos.listFileNames()).toEqual(fileNames));
}

test('acceptance 6: a new contact shows on Home and in the list, and "abc" blocks Save', async () => {
  await launchApp();
  await fillNewContact();
  await saveAndReturnHome();
  await openEditForm();
  await fill('Phone', 'abc');
  await press('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Use 3 to 20 digits. A + may come first.',
  );
  expect(screen.getByText('Edit contact')).toBeOnTheScreen();
});

test('acceptance 7: a deleted contact and its photo file are gone after a restart', async () => {
  const { services, fileName } = await addContactWithPhoto();
  expect(fileName).toBeDefined();
  await openEditForm();
  await press('Delete');
  await press('Delete contact');
  await findButton('Add');
  await restartApp(services);
  await findButton('Add someone to call in an emergency');
  expect(await services.photos.listFileNames()).toEqual([]);
});

describe('the form', () => {
  test('saves a pasted number in its dialable form', async () => {
    const services = await launchApp();
    await fillNewContact('\u202a+977 ९८०-0000000\u202c');
    await saveAndReturnHome();
    await press(/^Call Sita/);
    expect(services.dialer.dial).toHaveBeenCalledWith('+9779800000000');
  });

  test('saves once on a double tap', async () => {
    await launchApp();
    await fillNewContact();
    const saveButton = await findButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await findButton(/^Call Sita/);
    await press('See all');
    expect(await screen.findAllByRole('button', { name: `Edit ${SITA}` })).toHaveLength(1);
  });

  test('keeps what was typed when the save fails', async () => {
    const services = await launchApp();
    await fillNewContact();
    const database = await services.databases.openPersonal();
    await database.execute(
      "CREATE TRIGGER fail BEFORE INSERT ON personal_contacts BEGIN SELECT RAISE(FAIL, 'disk full'); END",
    );
    await database.close();
    await press('Save');
    await screen.findByText("Couldn't save. What you typed is still here.");
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SITA);
  });

  test('asks before leaving with unsaved changes', async () => {
    await launchApp();
    await fillNewContact();
    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(SITA);
  });

  test('leaves without asking when nothing has changed', async () => {
    await launchApp({ contacts: [createPersonalContact(SITA)] });
    await openEditForm();
    await press('Back');
    expect(await findButton(`Edit ${SITA}`)).toBeOnTheScreen();
  });

  test('keeps the contact when its deletion is cancelled', async () => {
    const services = await launchApp({ contacts: [createPersonalContact(SITA)] });
    await openEditForm();
    await press('Delete');
    await press('Cancel');
    await restartApp(services);
    expect(await findButton(/^Call Sita/)).toBeOnTheScreen();
  });
});

describe('a photo', () => {
  test('of a discarded form is deleted', async () => {
    const services = await launchApp();
    await fillNewContact();
    await pickPhoto();
    await press('Back');
    await press('Discard');
    await expectPhotoFiles(services, []);
  });

  test('outlives a discarded replacement', async () => {
    const { services, fileName } = await addContactWithPhoto();
    await openEditForm();
    await pickPhoto('Change photo');
    await press('Back');
    await press('Discard');
    await expectPhotoFiles(services, [fileName]);
  });

  test('is deleted when it is removed and the contact is saved', async () => {
    const { services } = await addContactWithPhoto();
    await openEditForm();
    await press('Change photo');
    await press('Remove photo');
    await press('Save');
    await expectPhotoFiles(services, []);
  });

  test('that the user denies access for leaves the contact saveable', async () => {
    const services = createFakeServices();
    services.photos.pickPhoto.mockResolvedValue({ status: 'denied', canAskAgain: true });
    await launchApp({ services });
    await fillNewContact();
    await press('Add a photo');
    await press('Take a photo');
    await screen.findByText('Camera access is off');
    await press('Save');
    expect(await findButton(/^Call Sita/)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  test('calls on a tap', async () => {
    const services = await launchApp({ contacts: [createPersonalContact(SITA)] });
    await press('See all');
    fireEvent.press(await findButton(SITA));
    await waitFor(() => expect(services.dialer.dial).toHaveBeenCalledWith('9800000000'));
  });

  test('edits on a long press', async () => {
    await launchApp({ contacts: [createPersonalContact(SITA)] });
    await press('See all');
    fireEvent(await findButton(SITA), 'longPress');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(SITA);
  });

  test('calls the alternate number', async () => {
    const services = await launchApp({
      contacts: [createPersonalContact(SITA, { altPhone: '010000000' })],
    });
    await press('See all');
    await press(`Call ${SITA}, 0 1 0 0 0 0 0 0 0`);
    expect(services.dialer.dial).toHaveBeenCalledWith('010000000');
  });

  test('moves a contact onto Home', async () => {
    const services = await launchApp({ contacts: createPersonalContacts(5) });
    await press('See all');
    await press('Change order');
    await press('Move Friend 5 up');
    await restartApp(services);
    expect(await findButton(/^Call Friend 5/)).toBeOnTheScreen();
  });

  test('takes no more than 50 contacts', async () => {
    await launchApp({ contacts: createPersonalContacts(50) });
    await press('See all');
    await screen.findByText(/^You have 50 contacts/);
    expect(await findButton('Add')).toBeDisabled();
  });
});
