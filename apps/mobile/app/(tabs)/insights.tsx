import { getInsights, hasInsights, PERIODS, type Period } from '@print-studio/journal';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import {
  CompletionFigures,
  GoodSheetsChart,
  MisprintRates,
  MostActiveFormat,
} from '../../src/components/insights';
import { Button, EmptyState, ScrollContent, SegmentedControl, TabScreen } from '../../src/components/ui';
import { useJournal, useToday } from '../../src/stores';

const PERIOD_LABELS: Record<Period, string> = {
  '30days': '30 days',
  '90days': '90 days',
  allTime: 'All time',
};

export default function InsightsRoute(): ReactNode {
  const projects = useJournal((journal) => journal.projects);
  const today = useToday();
  const [period, setPeriod] = useState<Period>('allTime');
  const insights = useMemo(
    () => (hasInsights(projects, today) ? getInsights(projects, period, today) : undefined),
    [projects, period, today],
  );

  return (
    <TabScreen title="Insights">
      <ScrollContent>
        {insights ? (
          <>
            <SegmentedControl
              label="Period"
              options={PERIODS}
              labels={PERIOD_LABELS}
              value={period}
              onChange={setPeriod}
            />
            <CompletionFigures insights={insights} today={today} />
            <MostActiveFormat mostActive={insights.mostActiveFormat} />
            <GoodSheetsChart counts={insights.goodSheetsByFormat} total={insights.goodSheetTotal} />
            <MisprintRates rates={insights.misprintRates} />
          </>
        ) : (
          <EmptyState
            icon="insights"
            title="Insights appear after your first pulls."
            message="Open a project and log a few sheets."
          >
            <Button variant="outline" label="Go to Projects" onPress={() => router.navigate('/projects')} />
          </EmptyState>
        )}
      </ScrollContent>
    </TabScreen>
  );
}
