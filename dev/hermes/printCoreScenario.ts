import { runCoreScenario } from './coreScenario';

declare function print(text: string): void;

print(JSON.stringify(runCoreScenario()));
