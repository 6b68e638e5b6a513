import { getDefaultCategoryId } from '../../../tests/support/recordBuilders';
import { createAdmCategory } from '../../../tests/support/register/numberingSetup';
import { createTestServices } from '../../../tests/support/testServices';
import { createCategory, listCategories, updateCategory } from './categories';

test('stores a code in upper case', async () => {
  const services = await createTestServices();

  await createCategory(services, { code: 'fin2', name: 'Finance' });

  expect((await listCategories(services.database))[0]).toMatchObject({ code: 'FIN2' });
});

test('trims the code and the name', async () => {
  const category = await createCategory(await createTestServices(), { code: ' FIN ', name: ' Finance ' });

  expect(category).toMatchObject({ code: 'FIN', name: 'Finance' });
});

test('a new category is active', async () => {
  const category = await createCategory(await createTestServices(), { code: 'FIN', name: 'Finance' });

  expect(category.isActive).toBe(1);
});

test.each(['', 'A-1', 'QĐ', 'ABCDEFGHI'])('refuses the code "%s"', async (code) => {
  const services = await createTestServices();

  await expect(createCategory(services, { code, name: 'Finance' })).rejects.toThrow('Use 1 to 8 letters');
});

test('counts an emoji in a name as one character', async () => {
  const services = await createTestServices();

  const category = await createCategory(services, { code: 'FUN', name: '📁'.repeat(60) });

  expect(category.name).toBe('📁'.repeat(60));
});

test('refuses the code of a deactivated category', async () => {
  const services = await createTestServices();
  const categoryId = await createAdmCategory(services);
  await updateCategory(services, { categoryId, name: 'Administration', isActive: false });

  await expect(createCategory(services, { code: 'adm', name: 'Admissions' })).rejects.toMatchObject({
    code: 'categories.errors.codeTaken',
  });
});

test('refuses to deactivate the last active category', async () => {
  const services = await createTestServices();
  const categoryId = await getDefaultCategoryId(services);

  await expect(
    updateCategory(services, { categoryId, name: 'General', isActive: false }),
  ).rejects.toMatchObject({
    code: 'categories.errors.lastActive',
  });
});
