const NEXT = 'What should I do next?';

export const SUGGESTED_QUESTIONS = {
  general: [
    'I was sued. How long do I have to answer?',
    'How do I dispute a debt with a collector?',
    'When must my landlord return my deposit?',
    'What is the most I can sue for in small claims?',
  ],
  defending: [
    'When is my deadline?',
    NEXT,
    'What happens at the hearing?',
    'Can they take my wages if I lose?',
  ],
  claiming: [
    NEXT,
    'What does it cost to file?',
    'How do I serve the other side?',
    'What evidence do I need?',
  ],
  contract: [
    'What is risky in my contract?',
    'What does arbitration mean?',
    'Can I cancel a contract I signed?',
    NEXT,
  ],
};
