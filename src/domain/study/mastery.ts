import { DOMAINS, type Domain } from '../bank/taxonomy';
import { sumValues } from '../collections';
import type { Summaries } from './summaries';

export const MIN_MASTERY_ANSWER_COUNT = 5;

/** Returns weighted accuracy from 0 to 1, or null with fewer than MIN_MASTERY_ANSWER_COUNT answers. */
export function computeMastery(
  signedWeights: readonly number[] = [],
): number | null {
  if (signedWeights.length < MIN_MASTERY_ANSWER_COUNT) {
    return null;
  }
  return (
    sumValues(signedWeights.filter(weight => weight > 0)) /
    sumValues(signedWeights.map(Math.abs))
  );
}

/** The rated domains, lowest mastery first. */
export function rankDomains(
  recentByDomain: Summaries['recentByDomain'],
): { domain: Domain; mastery: number }[] {
  return DOMAINS.flatMap(domain => {
    const mastery = computeMastery(recentByDomain[domain]);
    return mastery === null ? [] : [{ domain, mastery }];
  }).sort((first, second) => first.mastery - second.mastery);
}

/** The two lowest domains. With fewer than two rated, the least practised fill the list. */
export function selectWeakDomains(
  recentByDomain: Summaries['recentByDomain'],
): { domain: Domain; mastery: number | null }[] {
  const countAnswers = (domain: Domain) => recentByDomain[domain]?.length ?? 0;
  const unrated = DOMAINS.filter(
    domain => countAnswers(domain) < MIN_MASTERY_ANSWER_COUNT,
  )
    .sort((first, second) => countAnswers(first) - countAnswers(second))
    .map(domain => ({ domain, mastery: null }));
  return [...rankDomains(recentByDomain), ...unrated].slice(0, 2);
}
