/*
 * Words that many addresses share. Within a comma, the words mean the same, and the first is the
 * full one. Other shortenings need no entry, since any word is also found by its first letters.
 */

export const STREET_WORDS = `
  street st str, avenue ave av avenida avda avinguda, road rd, boulevard blvd bd bvd boul bulevar,
  drive dr, lane ln, place pl plaza plaça platz plac plass plein, court ct, terrace ter terr tce,
  crescent cres cr, circle cir, close cl, square sq, highway hwy, parkway pkwy pky, turnpike tpke,
  expressway expy, freeway fwy, alley aly, way wy, trail trl, grove gr, gardens gdns, parade pde,
  heights hts, mount mt, fort ft, point pt,
  north n nord norte norra nordre, south s sud sur södra søndre, east e est este östra østre,
  west w ouest oeste västra vestre, northeast ne, northwest nw, southeast se, southwest sw,
  saint st sankt sint san santo são s, sainte ste santa sta, doctor dr doktor docteur,
  professor prof, general gen gral, burgemeester burg, junior jr,
  rue r rua, chemin ch chem, impasse imp, allée all, route rte, faubourg fbg, quai, cours crs,
  weg, gasse, laan ln, gata gatan gate gade, väg vägen vei veien vej, katu, tie,
  calle c cl carrer, carrera cra kr, carretera ctra, paseo po pso passeig pg, camino cno,
  via v, viale vle, piazza pza pzza, corso cso, largo lgo, vicolo, strada str,
  praça pc, travessa tv trav, estrada estr, alameda al,
  ulica ul ulice, aleja al aleje, náměstí nám, utca u, caddesi cad cd, sokak sok sk sokağı,
  jalan jl jln, улица ул вулиця вул, проспект пр просп, переулок пер, οδός`;

/** People leave these out. */
export const JOINING_WORDS = `the of de du des d la le les l el los las del della delle dei di da do
  dos das van vd der den het am an im zum zur`;

/** What may stand before a house number. */
export const NUMBER_WORDS = 'no nr nro num numero nº n # дом д';

/** What may follow a house number and still be part of it, beside a single letter. */
export const NUMBER_ENDINGS = 'bis ter quater 1/2';

export const UNIT_WORDS = `# apt apartment appt app apto ap flat unit suite ste studio room rm floor fl
  flr level building bldg block stair staircase entrance door rear front basement bsmt ground upper
  lower left right penthouse ph office ofc as asunto rappu porras krs kerros lgh tr trappa vån
  whg wohnung og eg dg stock etage top stiege links rechts hinterhaus vorderhaus bus hs bât esc
  piso puerta izq izda dcha bajo int interno piano scala andar lok sal th tv mf кв этаж подъезд`;

export const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`;
