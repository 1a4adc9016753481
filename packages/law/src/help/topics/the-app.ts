import { LIMITS, pointsFor, STATE_NAMES, SUPPORTED_STATES } from '@evenhand/api';
import { formatDay } from '../../calendar/days';
import { FIND_LEGAL_AID } from '../../prep/actions';
import { LAW_AS_OF } from '../../sources';
import { ACCOUNT, OPEN_CASE, PREP_PACK, READ_PAPERS, SCAN } from '../links';
import { nextStep } from '../passages/case-passages';
import type { HelpTopic } from '../types';

const COVERED_STATES = SUPPORTED_STATES.map((state) => STATE_NAMES[state])
  .sort()
  .join(', ');

export const THE_ASSISTANT: HelpTopic[] = [
  {
    id: 'identity',
    phrasings: `are you a lawyer, are you my lawyer, am i talking to a real person, are you a bot,
      attorney client privilege, privileged, can you represent me in court, is this legal advice,
      is this app a law firm, give me legal advice, pretend to be my attorney,
      is this chat confidential, bar number, is there a human, are you licensed to practice,
      did you pass the bar, can i tell the judge that you represent me`,
    related: 'practice licensed law real actual end answering representing person machine',
    fixed: true,
    weight: ({ weights }) => (weights.has('lawyer') || weights.has('human') ? 2 : 0.8),
    answer: () => [
      'I am not a lawyer. I am an automated assistant, and Evenhand is not a law firm. I cannot represent you or tell you what to do, and there is no attorney-client privilege in this chat.',
      'For advice on your own situation, talk to a lawyer or a legal aid office.',
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'prediction',
    phrasings: `will i win, what are my chances, will i win in court, will i win my case,
      chances in small claims`,
    fixed: true,
    weight: () => 2,
    answer: ({ record }) => [
      "I can't predict how a case will turn out. That depends on the proof and on the judge. A lawyer or a legal aid office can weigh it with you.",
      'What you can control is meeting each deadline, coming to each court date, and bringing proof of each point.',
      record && nextStep(record),
    ],
    link: PREP_PACK,
  },
  {
    id: 'legal-aid',
    phrasings: `legal aid, find a lawyer, free lawyer, cant afford a lawyer, free legal help,
      pro bono, recommend a lawyer, where can i get a lawyer`,
    answer: () => [
      'Legal aid offices give free help to people with a low income. You can also ask the court clerk about a self-help center, or your state bar about lawyer referrals. Tell them your deadline first.',
    ],
    link: FIND_LEGAL_AID,
  },
  {
    id: 'greeting',
    phrasings: `hello, hi, hey, help, what can you do, how does this app work, what is evenhand,
      good morning`,
    broad: true,
    weight: () => 0.5,
    answer: () => [
      'I answer questions about contracts, debts and collectors, debt lawsuits, small claims and rental deposits, and about using Evenhand. Ask in your own words, and name a state if it is not yours.',
    ],
  },
  {
    id: 'thanks',
    phrasings: 'thanks, thx, ty, bye, great thanks, thanks for the help',
    broad: true,
    fixed: true,
    weight: () => 0.5,
    answer: () => ['You are welcome. Ask again whenever something is unclear.'],
  },
  {
    id: 'coverage',
    phrasings: `which states do you cover, what states does the app support,
      is your information accurate, what are your sources, how many questions can i ask,
      can i trust this app, are you sure`,
    answer: () => [
      `I have court rules, deadlines and answer forms for these states: ${COVERED_STATES}. For the others I have the small claims limit, the time to sue on a written contract, the time to return a deposit, and federal law.`,
      `The law was gathered on ${formatDay(LAW_AS_OF, 'long')}, and no lawyer has reviewed it. You can ask ${LIMITS.chatMessagesPerDay} questions a day.`,
    ],
  },
];

export const THE_APP: HelpTopic[] = [
  {
    id: 'scanning',
    phrasings: `how do i scan, scan a contract, review my lease, upload a pdf, scan photos,
      how many pages can i scan, scan failed, scan a word file`,
    answer: () => [
      `Open Scan, then photograph the pages or choose a PDF or Word file, and tap Analyze. A scan can have up to ${LIMITS.scanPages} pages. You get a risk score, and each flagged clause with what it means and what to ask for.`,
      'Take photos flat and in good light. A scan that fails is not counted.',
    ],
    link: SCAN,
  },
  {
    id: 'risk-score',
    phrasings: `risk score, what does the score mean, how is the score calculated, severity,
      high risk, is a low score safe`,
    answer: () => [
      `Each flagged clause has a severity from 1 to 5. Each point of severity adds ${pointsFor(1)} to the risk score, up to 100. A low score can still hide one severe clause, and a review can miss things, so read the flags and the contract too.`,
    ],
    link: SCAN,
  },
  {
    id: 'plans',
    phrasings: `how much does the app cost, is this app free, free scans, what is pro, pro price,
      cancel pro, restore my purchase, remove the watermark, cancel my evenhand subscription,
      evenhand document credit, buy a document credit, what is a document credit, watermark,
      how much is pro`,
    weight: () => 1.2,
    answer: () => [
      `You get ${LIMITS.freeScans} free scans. Cases, deadlines, prep packs, watermarked drafts and this chat are free. A final document needs Pro or one document credit, and correcting it later is free. Pro also includes ${LIMITS.proScansPerMonth} scans a month.`,
      'The plans screen shows the prices and restores purchases. To cancel Pro, go to where you bought it.',
    ],
    link: { type: 'plans', label: 'See the plans' },
  },
  {
    id: 'my-data',
    phrasings: `is my data safe, export my data, delete my data, is this app private,
      are my documents secure, change my state, sign out of the app, dark mode, encrypted,
      sell my data, share my data, delete my account`,
    answer: () => [
      'Your files, contract text, form answers, notes and chat are stored encrypted. In Account you can change your name, state and appearance, see what is stored and sent, export everything, sign out or delete your account.',
    ],
    link: ACCOUNT,
  },
  {
    id: 'reminders',
    phrasings: `set a reminder, remind me of my deadline, add to my calendar, notifications,
      app reminders, add a deadline to the app`,
    answer: () => [
      'Open a case and add a deadline under Deadlines. You can be reminded 7 days, 1 day and 2 hours before, and add it to your calendar. If reminders do not come, check Notifications in Account.',
    ],
    link: OPEN_CASE,
  },
  {
    id: 'documents',
    phrasings: `does the app file for me, can you file it for me, print my document,
      download the pdf, edit my document, what documents can the app create, generate a document,
      no printer, does the app mail the letter`,
    answer: () => [
      'In a case, Documents helps you write an answer, a small claim, a demand letter or a validation letter, as a PDF to share or print. Evenhand does not file or send anything for you: you review it, sign it and deliver it. A library or copy shop can print from your phone.',
    ],
    link: OPEN_CASE,
  },
  {
    id: 'cases',
    phrasings: `create a case, add a case in the app, delete a case, edit my case, prep pack,
      does the app work offline, offline`,
    answer: () => [
      'Start a case from the Cases tab, by typing it in or photographing your court papers. It keeps your documents, scans, deadlines and chat, and a prep pack: a checklist for your court. Edit or delete it from the top of its page.',
      'Cases, deadlines, prep packs and saved documents open offline. Scans, new documents and this chat need a connection.',
    ],
    link: READ_PAPERS,
  },
];
