import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  DIFFICULTIES,
  DOMAINS,
  getDomainSection,
  getSubskillDomain,
  getSubskills,
  SECTION_NAMES,
  SECTIONS,
} from '../domain/bank/taxonomy';
import { DIFFICULTY_NAMES } from '../domain/format';
import type {
  QuestionFilter,
  StatusFilter,
} from '../domain/study/questionFilter';
import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { MultiChoiceChips } from './Chips';
import { Overline } from './Overline';

export const STATUS_NAMES: Record<StatusFilter, string> = {
  unseen: 'Unseen',
  correct: 'Correct',
  missed: 'Missed',
  bookmarked: 'Bookmarked',
};

function FilterField({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <View style={layout.tightStack}>
      <Overline text={title} />
      {children}
    </View>
  );
}

function listOfferedDomains({ sections }: QuestionFilter) {
  return DOMAINS.filter(
    domain =>
      sections.length === 0 || sections.includes(getDomainSection(domain)),
  );
}

/** Drops the domains and subskills that the broader selections exclude, since their chips are hidden. */
function pruneFilter(filter: QuestionFilter): QuestionFilter {
  const domains = filter.domains.filter(domain =>
    listOfferedDomains(filter).includes(domain),
  );
  return {
    ...filter,
    domains,
    subskills: filter.subskills.filter(subskill =>
      domains.includes(getSubskillDomain(subskill)),
    ),
  };
}

interface QuestionFilterFieldsProps {
  filter: QuestionFilter;
  offeredStatuses: readonly StatusFilter[];
  onChange: (filter: QuestionFilter) => void;
}

export function QuestionFilterFields({
  filter,
  offeredStatuses,
  onChange,
}: QuestionFilterFieldsProps) {
  const changeFilter = (changes: Partial<QuestionFilter>) =>
    onChange(pruneFilter({ ...filter, ...changes }));
  return (
    <>
      <FilterField title="Section">
        <MultiChoiceChips
          label="Section"
          options={SECTIONS.map(value => ({
            value,
            label: SECTION_NAMES[value],
          }))}
          values={filter.sections}
          onChange={sections => changeFilter({ sections })}
        />
      </FilterField>
      <FilterField title="Domain">
        <MultiChoiceChips
          label="Domain"
          options={listOfferedDomains(filter).map(value => ({
            value,
            label: value,
          }))}
          values={filter.domains}
          onChange={domains => changeFilter({ domains })}
        />
      </FilterField>
      <FilterField title="Skill">
        {filter.domains.length === 0 ? (
          <AppText variant="caption" color="textMuted">
            Pick a domain to choose among its skills.
          </AppText>
        ) : (
          <MultiChoiceChips
            label="Skill"
            options={filter.domains
              .flatMap(getSubskills)
              .map(value => ({ value, label: value }))}
            values={filter.subskills}
            onChange={subskills => changeFilter({ subskills })}
          />
        )}
      </FilterField>
      <FilterField title="Difficulty">
        <MultiChoiceChips
          label="Difficulty"
          options={DIFFICULTIES.map(value => ({
            value,
            label: DIFFICULTY_NAMES[value],
          }))}
          values={filter.difficulties}
          onChange={difficulties => changeFilter({ difficulties })}
        />
      </FilterField>
      <FilterField title="Include only">
        <MultiChoiceChips
          label="Include only"
          options={offeredStatuses.map(value => ({
            value,
            label: STATUS_NAMES[value],
          }))}
          values={filter.statuses}
          onChange={statuses => changeFilter({ statuses })}
        />
      </FilterField>
    </>
  );
}
