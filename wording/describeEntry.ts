import type { TFunction } from 'i18next';
import type { BristolType, Complication, PainRegion, PainScore } from '@/constants/scales';
import type { Entry } from '@/types/entry';
import { isFinding, type Check } from '@/utils/dayRows';
import { painLevelOf } from '@/utils/hbi';
import { formatWeight } from '@/utils/weight';
import { capitalise, listOf, namesWithin, type Wording } from './phrases';

export function nameRegions(regions: readonly PainRegion[], t: TFunction): string {
  return listOf(regions.map((region) => t(`scales.region.${region}.name`)));
}

function complicationPhrases(codes: readonly Complication[], t: TFunction): string[] {
  const names = codes.map((code) => t(`scales.complication.${code}.name`).toLowerCase());
  return names.length > 0 ? names : [t('entry.complications.nonePhrase')];
}

export function nameComplications(codes: readonly Complication[], t: TFunction): string {
  return listOf(complicationPhrases(codes, t));
}

/** Lower-case phrases for answers about a lump or complications. */
export function phrasesOfChecks(checks: Check[], t: TFunction): string[] {
  return checks.flatMap((check) =>
    check.kind === 'mass'
      ? t(`scales.mass.${check.value}.phrase`)
      : complicationPhrases(check.value, t),
  );
}

/** "Joint pain, mouth ulcers; no lump". Findings come first, so that a "no" cannot cover them. */
export function describeChecks(checks: Check[], t: TFunction, letters = Infinity): string {
  const clear = phrasesOfChecks(
    checks.filter((check) => !isFinding(check)),
    t,
  ).join(', ');
  const found = namesWithin(
    phrasesOfChecks(checks.filter(isFinding), t),
    letters - clear.length,
    t,
  );
  return capitalise([found, clear].filter(Boolean).join('; '));
}

export function speakPain(score: PainScore, t: TFunction): string {
  return t('entry.pain.scoreSpoken', { score, level: t(`scales.painLevel.${painLevelOf(score)}`) });
}

export function nameBristol(type: BristolType, t: TFunction): string {
  return t('entry.bowel.title', {
    type: t('scales.bristolType', { type }),
    name: t(`scales.bristol.${type}.name`),
  });
}

/** An entry in words: what was recorded, and a second line that may be empty. */
export function describeEntry(
  entry: Entry,
  { t, weightUnit }: Wording,
): { title: string; detail: string } {
  const kind = t(`entry.kind.${entry.kind}`);
  switch (entry.kind) {
    case 'bowel': {
      const flags = (['urgent', 'blood'] as const).filter((flag) => entry[flag]);
      const detail = flags.map((flag) => t(`entry.bowel.${flag}`)).join(' · ') || kind;
      return { title: nameBristol(entry.bristolType, t), detail };
    }
    case 'pain': {
      const level = t(`scales.painLevel.${painLevelOf(entry.score)}`);
      const title = t('entry.pain.row', { score: entry.score, level });
      return { title, detail: nameRegions(entry.regions, t) };
    }
    case 'well-being':
      return { title: t(`scales.wellBeing.${entry.value}.name`), detail: kind };
    case 'mass': {
      const answer = t(`scales.mass.${entry.value}.name`);
      return { title: t('entry.mass.row', { answer }), detail: kind };
    }
    case 'complications':
      return { title: nameComplications(entry.value, t), detail: kind };
    case 'signs': {
      const names = entry.value.map((sign) => t(`scales.sign.${sign}.name`).toLowerCase());
      return { title: listOf(names), detail: kind };
    }
    case 'no-movement':
      return { title: kind, detail: '' };
    case 'weight': {
      const detail = entry.source === 'health' ? t('entry.weight.fromHealth') : kind;
      return { title: formatWeight(entry.kg, weightUnit), detail };
    }
    case 'note':
      return { title: entry.pinned ? t('entry.note.pinned') : kind, detail: entry.text };
  }
}
