export const questionErrors = {
  not_a_question: [409, 'this message has no answer buttons and allows no reply'],
  already_answered: [409, 'this question has been answered, and the first answer stands'],
  question_expired: [410, 'this question has expired'],
  too_many_presses: [429, 'too many calls from buttons'],
} as const;
