import { startDevice } from '@/testing/device';
import { aPerson } from '@/testing/records';
import { editPerson } from './editing';

async function withSam() {
  const { core, state } = await startDevice();
  const sam = aPerson({ id: 'sam', phone: '111', otherPhones: ['222'], email: 'sam@example.com' });
  await core.write('import', (writer) => writer.accept('person', [sam]));
  return { edit: (fields) => editPerson(core, 'sam', fields), sam: () => state().people.get('sam') };
}

test('an edit is tidied, and leaves what it does not name', async () => {
  const { edit, sam } = await withSam();
  await edit({ names: [' سام ', 'Sam', 'sam', ''], phones: ['', '+٩٦٦ ٥٠', '+96650', '222'] });
  expect(sam()).toMatchObject({
    name: 'سام',
    aliases: ['Sam'],
    phone: '+966 50',
    otherPhones: ['222'],
    email: 'sam@example.com',
  });
});

test('a faulty edit is refused', async () => {
  const { edit, sam } = await withSam();
  await expect(edit({ names: ['', 'Samuel'] })).rejects.toThrow('nameMissing');
  await expect(edit({ emails: ['sam@example.com', 'nonsense'] })).rejects.toThrow('emailInvalid');
  expect(sam()).toMatchObject({ name: 'Sam', otherEmails: [] });
});
