import { Asset } from 'expo-asset';

import chapter3Draft from './chapter-3-draft.md';
import checkoutRedesign from './checkout-redesign.md';
import flatbread from './flatbread.md';
import methodsOutline from './methods-outline.md';
import offerSummary from './offer-summary.md';
import proposal from './proposal.md';
import readingList from './reading-list.md';
import readme from './readme.md';
import standupNotes from './standup-notes.md';
import supervisorFeedback from './supervisor-feedback.md';
import surveyResults from './survey-results.md';
import webhookRetries from './webhook-retries.md';
import week9Graphs from './week-9-graphs.md';

export interface Sample {
  /** The file's name, as a sender gives it. */
  name: string;
  read(): Promise<Uint8Array>;
}

export const SAMPLES: readonly Sample[] = [
  sample('Checkout redesign.md', checkoutRedesign),
  sample('Chapter 3 draft.md', chapter3Draft),
  sample('Week 9: graphs.md', week9Graphs),
  sample('Standup notes.md', standupNotes),
  sample('Webhook retries.md', webhookRetries),
  sample('README.md', readme),
  sample('Flatbread.md', flatbread),
  sample('Supervisor feedback.md', supervisorFeedback),
  sample('Survey results, second round, all 24 stops.md', surveyResults),
  sample('Methods outline.md', methodsOutline),
  sample('Reading list.md', readingList),
  sample('Proposal.md', proposal),
  sample('Offer summary.md', offerSummary),
];

function sample(name: string, asset: number): Sample {
  return {
    name,
    async read() {
      const response = await fetch(Asset.fromModule(asset).uri);
      if (!response.ok) throw new Error(`The sample ${name} gave HTTP ${response.status}.`);
      return new Uint8Array(await response.arrayBuffer());
    },
  };
}
