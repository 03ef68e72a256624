import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/Card';
import { ChipSelector } from '../components/ChipSelector';
import { GlossaryDefinition } from '../components/guide/GlossaryDefinition';
import { ListColumn, PinnedColumn } from '../components/layout/Column';
import { BottomInset } from '../components/layout/Footer';
import { StackFrame } from '../components/layout/StackFrame';
import { QueryFallback } from '../components/QueryFallback';
import { groupBy } from '../domain/collections';
import { listGlossaryEntries, type GlossaryIndex } from '../domain/glossary';
import { foldText } from '../domain/text';
import { useGlossary } from '../hooks/contentQueries';

function GlossaryByLetter({ glossary }: { glossary: GlossaryIndex }): ReactNode {
  const { t } = useTranslation();
  const entriesByLetter = groupBy(listGlossaryEntries(glossary), ({ term }) =>
    foldText(term).charAt(0).toUpperCase(),
  );
  const letters = [...entriesByLetter.keys()];
  const [letter, setLetter] = useState(letters[0] ?? '');
  return (
    <>
      <PinnedColumn>
        <ChipSelector
          label={t('guides.letter')}
          options={letters.map((value) => ({ value, label: value }))}
          value={letter}
          onChange={setLetter}
        />
      </PinnedColumn>
      {/* The key scrolls each letter's list to its top. */}
      <ListColumn
        focusable
        key={letter}
        data={entriesByLetter.get(letter)}
        keyExtractor={({ term }) => term}
        renderItem={({ item }) => (
          <Card>
            <GlossaryDefinition entry={item} />
          </Card>
        )}
      />
    </>
  );
}

export function GlossaryScreen(): ReactNode {
  const { t } = useTranslation();
  const glossaryQuery = useGlossary();
  return (
    <StackFrame title={t('guides.glossary')}>
      {glossaryQuery.data ? (
        <GlossaryByLetter glossary={glossaryQuery.data} />
      ) : (
        <QueryFallback query={glossaryQuery} />
      )}
      <BottomInset />
    </StackFrame>
  );
}
