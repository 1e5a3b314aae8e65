import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../hooks/useFormatter';
import {describeEntry} from '../../utils/report/describeEntry';
import {describeReport} from '../../utils/report/describeReport';
import {PeeChart} from '../calendar/PeeChart';
import {ListCard} from '../common/Card';
import {Section} from '../common/Section';
import {PreviewHeader} from './PreviewHeader';
import {PreviewItem, PreviewSection} from './PreviewSection';
import {UnprintableWarning} from './ReportWarnings';

const MAX_ENTRY_COUNT = 5;

const EntryItem = ({entry}) => {
  const {date, time, kind, volume, color, conditions, note} = describeEntry(
    entry,
    useFormatter(),
  );
  const labels = [kind, volume, color, conditions].filter(Boolean).join(' · ');
  return <PreviewItem title={`${date}, ${time}`} details={[labels, note]} />;
};

const EntriesSection = ({entries}) => {
  const {t} = useTranslation();
  const count = entries.length;
  const note =
    count > MAX_ENTRY_COUNT &&
    t('exportPdf.moreEntries', {count, shownCount: MAX_ENTRY_COUNT});
  return (
    <PreviewSection title={t('report.entries.title', {count})} note={note}>
      {entries.slice(-MAX_ENTRY_COUNT).map(entry => (
        <EntryItem key={entry.id} entry={entry} />
      ))}
    </PreviewSection>
  );
};

/** Page one of the PDF and its latest entries, laid out for a phone. */
export const ReportPreview = memo(({report}) => {
  const {t} = useTranslation();
  const summary = describeReport(report, useFormatter());
  const {symptoms, summaryAlerts, unprintableCharacters} = summary;

  return (
    <Section title={t('exportPdf.preview')}>
      {unprintableCharacters.length > 0 && (
        <UnprintableWarning characters={unprintableCharacters} />
      )}
      <ListCard>
        <PreviewHeader summary={summary} />
        <PreviewSection
          title={t('report.symptoms.title')}
          note={symptoms.length === 0 && t('report.noneInRange')}>
          {symptoms.map(({name, sources, occurrences, earlier}) => (
            <PreviewItem
              key={name}
              title={sources ? `${name} (${sources})` : name}
              details={[
                occurrences,
                `${t('report.columns.earlier')}: ${earlier}`,
              ]}
            />
          ))}
        </PreviewSection>
        <PreviewSection
          title={t('report.alerts.title')}
          note={summary.alertsNote}>
          {summaryAlerts.map(({id, raisedDate, finding}) => (
            <PreviewItem key={id} title={raisedDate} details={[finding]} />
          ))}
        </PreviewSection>
        <PreviewSection
          title={t('report.pees.title')}
          note={summary.chartLegend}>
          <PeeChart
            days={report.pees.bars}
            usualPeeCount={report.pees.previousMean}
          />
        </PreviewSection>
        <PreviewSection title={t('entry.weight')} note={summary.weightChange} />
        <PreviewSection
          title={t('report.coverage.gapsTitle')}
          note={summary.gapLines.join('\n')}
        />
        <EntriesSection entries={report.entries} />
        {summary.unknownCatNote && (
          <PreviewSection
            title={t('entry.catUnknown')}
            note={summary.unknownCatNote}
          />
        )}
      </ListCard>
    </Section>
  );
});
