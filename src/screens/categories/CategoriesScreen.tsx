import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { useScreenHeader } from '../../components/useScreenHeader';
import type { Category } from '../../domain/categories/categories';
import { useLocalization } from '../../i18n/useLocalization';
import { useCategories } from '../../queries/categories';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ScrollScreen } from '../../ui/ScrollScreen';
import { Section } from '../../ui/Section';
import { CategoryRow } from './CategoryRow';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const { t } = useLocalization();
  const categoriesQuery = useCategories();
  const [editor, setEditor] = useState<{ category: Category | null } | null>(null);
  useScreenHeader({ title: t('categories.title') });

  function renderCard(categories: Category[]) {
    return (
      <Card>
        {categories.map((category) => (
          <CategoryRow key={category.id} category={category} onPress={() => setEditor({ category })} />
        ))}
      </Card>
    );
  }

  function renderContent(categories: Category[]) {
    const activeCategories = categories.filter(({ isActive }) => isActive);
    const inactiveCategories = categories.filter(({ isActive }) => !isActive);
    return (
      <ScrollScreen
        footer={
          <Button label={t('categories.add')} icon={Plus} onPress={() => setEditor({ category: null })} />
        }
      >
        <Section title={t('categories.active')} footer={t('categories.activeHint')}>
          {renderCard(activeCategories)}
        </Section>
        {inactiveCategories.length > 0 && (
          <Section title={t('categories.inactive')} footer={t('categories.inactiveHint')}>
            {renderCard(inactiveCategories)}
          </Section>
        )}
        {editor && (
          <CategorySheet
            category={editor.category}
            canDeactivate={activeCategories.length > 1}
            onClosed={() => setEditor(null)}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <QueryContent query={categoriesQuery} keepsStaleData={editor !== null}>
      {renderContent}
    </QueryContent>
  );
}
