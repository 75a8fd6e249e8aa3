type Coordinates = readonly number[];

interface ProductFields {
  readonly items: readonly string[];
  readonly name?: string;
  readonly placement?: string;
  /** The attributes that follow `Representation`. */
  readonly attributes?: string;
  readonly otherRepresentations?: readonly string[];
}

/** Writes a small IFC4 file with one storey. Arguments are in mm, and relative to that storey. */
export class IfcFixture {
  private readonly lines: string[] = [];
  private readonly unitFactor: number;
  private readonly context: string;
  private readonly placement: string;
  readonly storey: string;

  constructor({ unitFactor = 1, storeyOrigin = [0, 0, 0], otherUnits = [] } = {}) {
    this.unitFactor = unitFactor;
    const millimetre = this.addEntity('IFCSIUNIT(*,.LENGTHUNIT.,.MILLI.,.METRE.)');
    const measure = this.addEntity(
      `IFCMEASUREWITHUNIT(IFCRATIOMEASURE(${unitFactor.toFixed(1)}),${millimetre})`,
    );
    const exponents = this.addEntity('IFCDIMENSIONALEXPONENTS(1,0,0,0,0,0,0)');
    const unit = this.addEntity(
      `IFCCONVERSIONBASEDUNIT(${exponents},.LENGTHUNIT.,'Unit',${measure})`,
    );
    const units = this.addEntity(
      `IFCUNITASSIGNMENT((${[unit, ...otherUnits.map(text => this.addEntity(text))]}))`,
    );
    this.context = this.addEntity(
      `IFCGEOMETRICREPRESENTATIONCONTEXT($,'Model',3,1.E-5,${this.addAxes([0, 0, 0])},$)`,
    );
    this.addRooted('IFCPROJECT', `'Project',$,$,$,$,(${this.context}),${units}`);
    this.placement = this.addEntity(`IFCLOCALPLACEMENT($,${this.addAxes(storeyOrigin)})`);
    this.storey = this.addRooted('IFCBUILDINGSTOREY', `'Ground',$,$,${this.placement},$,$,$,$`);
  }

  /** Returns the reference to the new entity. */
  addEntity(text: string): string {
    const reference = `#${this.lines.length + 1}`;
    this.lines.push(`${reference}=${text};`);
    return reference;
  }

  /** `attributes` start at `Name`. */
  addRooted(className: string, attributes: string): string {
    const globalId = String(this.lines.length).padStart(22, '0');
    return this.addEntity(`${className}('${globalId}',$,${attributes})`);
  }

  addPolyline(points: readonly Coordinates[]): string {
    return this.addEntity(`IFCPOLYLINE((${points.map(point => this.addPoint(point))}))`);
  }

  addPrism(outline: readonly Coordinates[], minZ: number, maxZ: number): string {
    const curve = this.addPolyline([...outline, outline[0]]);
    const profile = this.addEntity(`IFCARBITRARYCLOSEDPROFILEDEF(.AREA.,$,${curve})`);
    const direction = this.addEntity('IFCDIRECTION((0.,0.,1.))');
    const axes = this.addAxes([0, 0, minZ]);
    return this.addEntity(
      `IFCEXTRUDEDAREASOLID(${profile},${axes},${direction},${this.formatLength(maxZ - minZ)})`,
    );
  }

  addBox([minX, minY, minZ]: Coordinates, [maxX, maxY, maxZ]: Coordinates): string {
    return this.addPrism(
      [
        [minX, minY],
        [maxX, minY],
        [maxX, maxY],
        [minX, maxY],
      ],
      minZ,
      maxZ,
    );
  }

  /** Keeps the part of `item` on one side of a plane that rises by 1 in 5 from z = 2000 at x = 0. */
  clipAtSlope(item: string, keptSide: 'above' | 'below'): string {
    const origin = this.addEntity('IFCCARTESIANPOINT((0.,0.,2000.))');
    const normal = this.addEntity('IFCDIRECTION((-1.,0.,5.))');
    const xAxis = this.addEntity('IFCDIRECTION((0.,1.,0.))');
    const axes = this.addEntity(`IFCAXIS2PLACEMENT3D(${origin},${normal},${xAxis})`);
    const plane = this.addEntity(`IFCPLANE(${axes})`);
    const flag = keptSide === 'above' ? '.T.' : '.F.';
    const halfSpace = this.addEntity(`IFCHALFSPACESOLID(${plane},${flag})`);
    return this.addEntity(`IFCBOOLEANCLIPPINGRESULT(.DIFFERENCE.,${item},${halfSpace})`);
  }

  addRepresentation(identifier: string, items: readonly string[]): string {
    return this.addEntity(
      `IFCSHAPEREPRESENTATION(${this.context},'${identifier}','SweptSolid',(${items}))`,
    );
  }

  addProduct(
    className: string,
    {
      items,
      name = 'Product',
      placement = this.placement,
      attributes = '$,$',
      otherRepresentations = [],
    }: ProductFields,
  ): string {
    const representations = [this.addRepresentation('Body', items), ...otherRepresentations];
    const shape =
      items.length > 0
        ? this.addEntity(`IFCPRODUCTDEFINITIONSHAPE($,$,(${representations}))`)
        : '$';
    const product = this.addRooted(className, `'${name}',$,$,${placement},${shape},${attributes}`);
    this.addRooted('IFCRELCONTAINEDINSPATIALSTRUCTURE', `$,$,(${product}),${this.storey}`);
    return product;
  }

  addOpening(host: string, item: string): string {
    const opening = this.addProduct('IFCOPENINGELEMENT', { items: [item] });
    this.addRooted('IFCRELVOIDSELEMENT', `$,$,${host},${opening}`);
    return opening;
  }

  /** Adds a wall of 5000 × 200 × 3000 along the x axis. */
  addWall(): string {
    return this.addProduct('IFCWALL', { items: [this.addBox([0, 0, 0], [5000, 200, 3000])] });
  }

  /** Adds a left-hand door whose only part is a leaf of 900 × 50 × 2100, from `minX`. */
  addDoor(minX: number, wall?: string): string {
    const door = this.addProduct('IFCDOOR', {
      items: [this.addBox([minX, 0, 0], [minX + 900, 50, 2100])],
      attributes: '$,$,$,$,.SINGLE_SWING_LEFT.,$',
    });
    if (wall) {
      const opening = this.addOpening(wall, this.addBox([minX, -50, 0], [minX + 900, 250, 2100]));
      this.addRooted('IFCRELFILLSELEMENT', `$,$,${opening},${door}`);
    }
    return door;
  }

  /** `values` has the STEP text of each value by its name. */
  addPropertySet(owner: string, name: string, values: Record<string, string>): void {
    const properties = Object.entries(values).map(([key, value]) =>
      this.addEntity(`IFCPROPERTYSINGLEVALUE('${key}',$,${value},$)`),
    );
    const set = this.addRooted('IFCPROPERTYSET', `'${name}',$,(${properties})`);
    this.addRooted('IFCRELDEFINESBYPROPERTIES', `$,$,(${owner}),${set}`);
  }

  getGlobalId(reference: string): string {
    return this.lines[Number(reference.slice(1)) - 1].split("'")[1];
  }

  getBytes(): Uint8Array {
    const header = [
      "FILE_DESCRIPTION((''),'2;1');",
      "FILE_NAME('','',(''),(''),'','','');",
      "FILE_SCHEMA(('IFC4'));",
    ];
    const sections = ['HEADER;', ...header, 'ENDSEC;', 'DATA;', ...this.lines, 'ENDSEC;'];
    return new TextEncoder().encode(['ISO-10303-21;', ...sections, 'END-ISO-10303-21;'].join('\n'));
  }

  private formatLength(length: number): string {
    return (length / this.unitFactor).toFixed(9);
  }

  addPoint(point: Coordinates): string {
    return this.addEntity(`IFCCARTESIANPOINT((${point.map(length => this.formatLength(length))}))`);
  }

  addAxes(origin: Coordinates): string {
    return this.addEntity(`IFCAXIS2PLACEMENT3D(${this.addPoint(origin)},$,$)`);
  }
}
