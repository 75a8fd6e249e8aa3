import { runOnHermes } from './runOnHermes';

process.stdout.write(runOnHermes(process.argv[2]));
