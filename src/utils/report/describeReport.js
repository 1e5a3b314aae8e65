import {t} from '../../languages/i18n';
import {describeAnomaly} from '../anomalies/describeAnomaly';
import {getYear} from '../time';
import {COMPARISON_DAY_COUNT} from './dailyCounts';
import {countDays} from './dateRange';
import {describeFigures} from './describeFigures';
import {describeWeightChange} from './describeWeightChange';
import {listUnprintableCharacters} from './printableText';
import {createReportFormatter} from './reportFormatter';

// With these limits, the fullest summary still fits on one Letter page.
const MAX_SUMMARY_ALERT_COUNT = 4;
const MAX_SUMMARY_GAP_COUNT = 4;

const describeAge = ({birthYear}, today) =>
  birthYear === null
    ? t('report.ageUnknown')
    : t('report.age', {
        birthYear,
        count: Math.max(0, getYear(today) - birthYear),
      });

const describeRange = (range, {formatDayRange}) =>
  t('report.range', {dates: formatDayRange(range), count: countDays(range)});

const describeOccurrences = (occurrences, {formatDayRange}) =>
  t('report.symptoms.occurrences', {
    count: occurrences.count,
    dates: formatDayRange(occurrences),
  });

const describeSymptom = (symptom, formatter) => ({
  name: t(`symptoms.${symptom.name}`),
  sources: symptom.sources
    .map(source => t(`report.symptoms.sources.${source}`))
    .join(', '),
  count: String(symptom.count),
  firstDate: formatter.formatDay(symptom.firstDay),
  lastDate: formatter.formatDay(symptom.lastDay),
  occurrences: describeOccurrences(symptom, formatter),
  earlier: symptom.earlier
    ? describeOccurrences(symptom.earlier, formatter)
    : t('report.none'),
});

// When not all fit, a type that recurs must not push out the other types.
const chooseSummaryAlerts = alerts => {
  if (alerts.length <= MAX_SUMMARY_ALERT_COUNT) {
    return alerts;
  }
  const latestByType = new Map(alerts.map(alert => [alert.type, alert]));
  return alerts
    .filter(alert => latestByType.get(alert.type) === alert)
    .slice(-MAX_SUMMARY_ALERT_COUNT);
};

const describeAlertCount = count => {
  if (count === 0) {
    return t('report.alerts.none');
  }
  return count > MAX_SUMMARY_ALERT_COUNT
    ? t('report.alerts.more', {count})
    : null;
};

const describeAlerts = ({anomalies}, catName, formatter) => {
  const alerts = anomalies.map(anomaly => ({
    id: anomaly.id,
    type: anomaly.type,
    raisedDate: formatter.formatDay(anomaly.detectedDay),
    finding: describeAnomaly(anomaly, catName, formatter).finding,
  }));
  return {
    alerts,
    summaryAlerts: chooseSummaryAlerts(alerts),
    alertsNote: describeAlertCount(alerts.length),
  };
};

const describeChartLegend = ({pees, today}, {formatDay}) =>
  [
    pees.periodDayCount > 1 &&
      t('report.pees.periodBars', {count: pees.periodDayCount}),
    pees.previousMean !== null &&
      t('report.pees.previousLine', {
        dayCount: COMPARISON_DAY_COUNT,
        count: pees.previousLoggedDayCount,
      }),
    pees.bars.some(bar => bar.peeCount === null) &&
      t('report.pees.unloggedMarks'),
    pees.todayCount !== null &&
      t('report.pees.unfinishedDay', {date: formatDay(today)}),
  ]
    .filter(Boolean)
    .join(' ');

const describeGaps = (gaps, formatter) => {
  if (gaps.length === 0) {
    return [t('report.coverage.noGaps')];
  }
  const longestGaps = [...gaps]
    .sort(
      (first, second) =>
        countDays(second) - countDays(first) ||
        second.firstDay - first.firstDay,
    )
    .slice(0, MAX_SUMMARY_GAP_COUNT)
    .sort((first, second) => first.firstDay - second.firstDay);
  const omittedCount = gaps.length - longestGaps.length;
  return [
    ...longestGaps.map(gap => describeRange(gap, formatter)),
    omittedCount > 0 && t('report.coverage.moreGaps', {count: omittedCount}),
    t('report.coverage.explanation'),
  ].filter(Boolean);
};

const describeUnknownCat = ({unknownCatEntries, unknownCatSymptoms}) => {
  if (unknownCatEntries.length === 0) {
    return null;
  }
  const signs = unknownCatSymptoms
    .map(({name, count}) => `${t(`symptoms.${name}`)} (${count})`)
    .join('; ');
  const summary = t('report.unknownCat.summary', {
    count: unknownCatEntries.length,
  });
  return signs
    ? `${summary} ${t('report.unknownCat.signs', {signs})}`
    : summary;
};

const listUserTexts = ({cat, entries, unknownCatEntries}) => [
  cat.name,
  ...entries.concat(unknownCatEntries).flatMap(entry => entry.note ?? []),
];

/** The text of `report`'s summary, which the preview and the PDF both show. */
export const describeReport = (report, appFormatter) => {
  const formatter = createReportFormatter(appFormatter);
  const catName = report.cat.name.replace(/\s+/g, ' ');
  return {
    catName,
    age: describeAge(report.cat, report.today),
    range: describeRange(report.range, formatter),
    figures: describeFigures(report, formatter),
    symptoms: report.symptoms.map(symptom =>
      describeSymptom(symptom, formatter),
    ),
    ...describeAlerts(report, catName, formatter),
    chartLegend: describeChartLegend(report, formatter),
    weightChange: describeWeightChange(report, formatter),
    gapLines: describeGaps(report.coverage.gaps, formatter),
    unknownCatNote: describeUnknownCat(report),
    unprintableCharacters: listUnprintableCharacters(listUserTexts(report)),
  };
};
