import { writeFileSync } from 'node:fs';
import { Argument, program } from 'commander';
import { RuleError } from '#shared/domain/errors';
import { translateError } from '#shared/i18n';
import { SAMPLE_FACTORIES } from '../samples/sampleFactories';
import { convertModel, type ConvertOptions } from './convertModel';
import { createEnglishText } from './englishText';
import { inspectModel } from './inspectModel';
import { readInputFile, serializeDocument } from './projectFiles';
import { readProject } from './readProject';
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
  .description('export a project as .lintel, .ifc, .pdf, .svg, .png, .dxf or .csv')
  .option(
    '--view <NAME>',
    'a view, a schedule, or the number or name of a sheet (default: all sheets for PDF, otherwise the lowest plan)',
  )
  .option('--phase <NAME>', 'for IFC: a phase, or "all" (default: the latest phase)')
  .option(
    '--option <NAME...>',
    'for IFC: design options, as NAME or SET/NAME (default: the primary ones)',
  )
  .action(async (inputPath: string, outputPath: string, options: ConvertOptions) => {
    const { model } = await readProject(inputPath);
    writeFileSync(outputPath, await convertModel(model, outputPath, options));
  });

program
  .command('replay <STEPS> <OUTPUT>')
  .description('run pointer and key input on a new metric project')
  .action((stepsPath: string, outputPath: string) => {
    writeFileSync(outputPath, serializeDocument(replaySteps(readInputFile(stepsPath).toString())));
  });

program
  .command('inspect <FILE>')
  .description('print levels, counts, bounds, volumes and areas as JSON')
  .action(async (inputPath: string) => {
    const { model, reportLines } = await readProject(inputPath);
    console.log(JSON.stringify(inspectModel(model, reportLines), null, 2));
  });

program.parseAsync().catch((error: Error) => {
  const { text, format } = createEnglishText('mm');
  console.error(
    error instanceof RuleError ? translateError(error, text.translate, format) : error.message,
  );
  process.exitCode = 1;
});
