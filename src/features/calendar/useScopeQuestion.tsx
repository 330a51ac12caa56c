import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Scope } from './types';

import { OptionList, Sheet } from '@/components';

interface Question {
  scopes: Scope[];
  answer(scope: Scope | null): void;
}

/** askScope resolves to null when dismissed, and asks nothing when there is one scope. */
export function useScopeQuestion(action: 'edit' | 'delete'): {
  askScope(scopes: Scope[]): Promise<Scope | null>;
  sheet: ReactNode;
} {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<Question | null>(null);

  async function askScope(scopes: Scope[]): Promise<Scope | null> {
    if (scopes.length <= 1) return scopes[0] ?? null;
    const scope = await new Promise<Scope | null>((answer) => setQuestion({ scopes, answer }));
    setQuestion(null);
    return scope;
  }

  const sheet = question && (
    <Sheet title={t(`calendar.scope.${action}`)} onClose={() => question.answer(null)}>
      <OptionList
        options={question.scopes.map((value) => ({
          value,
          label: t(`calendar.scope.${value}`),
          isDestructive: action === 'delete',
        }))}
        onSelect={question.answer}
      />
    </Sheet>
  );
  return { askScope, sheet };
}
