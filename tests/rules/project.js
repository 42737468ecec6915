// A project of their own keeps other tests' requests out of the rule coverage.
export const RULES_PROJECT_ID = 'demo-chalkbell-rules';
