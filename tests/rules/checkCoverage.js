// Run after the rules tests, on the same emulator. Exits with 1 if any rule expression never ran.
import { RULES_PROJECT_ID } from './project.js';

const coverageUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${RULES_PROJECT_ID}:ruleCoverage`;

/** Returns the outermost expressions among `nodes` that have no recorded value. */
function findUnevaluatedNodes(nodes = []) {
  return nodes.flatMap(node => (node.values ? findUnevaluatedNodes(node.children) : [node]));
}

function describeNode({ sourcePosition }, source) {
  const { line, column } = sourcePosition;
  return `firestore.rules:${line}:${column} never ran: ${source.split('\n')[line - 1].trim()}`;
}

async function findProblems() {
  const response = await fetch(coverageUrl);
  if (!response.ok) return [`${coverageUrl} returned status ${response.status}.`];

  const { rules, report } = await response.json();
  if (!report?.length) return [`No request has been made to project ${RULES_PROJECT_ID}.`];
  return findUnevaluatedNodes(report).map(node => describeNode(node, rules.files[0].content));
}

const problems = await findProblems();
if (problems.length > 0) {
  process.stderr.write(`${problems.join('\n')}\n`);
  process.exitCode = 1;
} else {
  process.stdout.write('Every expression of firestore.rules ran.\n');
}
