import { writeFileSync } from 'node:fs';
import { Argument, program } from 'commander';
import { RuleError } from '#shared/domain/errors';
import { translateError } from '#shared/i18n';
import { SAMPLE_FACTORIES } from '../samples/sampleFactories';
import { convertModel } from './convertModel';
import { createEnglishText } from './englishText';
import { inspectModel } from './inspectModel';
import { readInputFile, readModel, serializeDocument } from './projectFiles';
import { replaySteps } from './replaySteps';

program.name('npm run -s cli --').description("Runs Lintel's use cases under Node.");

program
  .command('generate-sample')
  .description('write a generated project')
  .addArgument(new Argument('<NAME>').choices(Object.keys(SAMPLE_FACTORIES)))
  .argument('<OUTPUT>')
  .action((name: string, outputPath: string) => {
    writeFileSync(
      outputPath,
      serializeDocument(SAMPLE_FACTORIES[name]().store.getState().document),
    );
  });

program
  .command('convert <FILE> <OUTPUT>')
  .description('export a project as .lintel, .pdf, .svg, .png, .dxf or .csv')
  .option(
    '--view <NAME>',
    'a view, a schedule, or the number or name of a sheet (default: all sheets for PDF, otherwise the lowest plan)',
  )
  .action(async (inputPath: string, outputPath: string, options: { view?: string }) => {
    writeFileSync(outputPath, await convertModel(readModel(inputPath), outputPath, options.view));
  });

program
  .command('replay <STEPS> <OUTPUT>')
  .description('run pointer and key input on a new metric project')
  .action((stepsPath: string, outputPath: string) => {
    writeFileSync(outputPath, serializeDocument(replaySteps(readInputFile(stepsPath))));
  });

program
  .command('inspect <FILE>')
  .description('print levels, counts, bounds, volumes and areas as JSON')
  .action((inputPath: string) =>
    console.log(JSON.stringify(inspectModel(readModel(inputPath)), null, 2)),
  );

program.parseAsync().catch((error: Error) => {
  const { text, format } = createEnglishText('mm');
  console.error(
    error instanceof RuleError ? translateError(error, text.translate, format) : error.message,
  );
  process.exitCode = 1;
});
