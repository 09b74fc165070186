// Each entry is a word followed by the other ways to write it. Imported streets are indexed by
// these, so a change here takes effect once they are imported again.

function entries(list: string): string[][] {
  return list.split(',').map((entry) => entry.trim().split(/\s+/));
}

/** People say one of these for another. */
export const ROAD_TYPES = entries(`
  rua r, avenida av avda aven, alameda al, travessa trav tv, estrada estr est, rodovia rod`);

export const OTHER_TYPES = entries(`praca pc pca, largo lgo lg, acesso ac, viaduto vd, beco`);

/** People leave these out, or add them. */
export const TITLES = entries(`
  doutor dr doutora dra, professor prof professora profa, engenheiro eng engo engenheira enga
  engenheiros engs, arquiteto arq arquiteta arqa, advogado adv, jornalista jorn, radialista rad,
  maestro msto, escritor escr escritora escra, desembargador des desemb, delegado del delegada,
  comendador com comend, conselheiro cons, embaixador emb, chanceler chanc, madame mme,
  presidente pres, governador gov, senador sen, deputado dep, prefeito pref, ministro min,
  vereador ver vereadora, marechal mal, general gen gal, brigadeiro brig, almirante alm alte,
  coronel cel, major maj, capitao cap, tenente ten, subtenente subten, sargento sgt sarg,
  soldado sold sd, alferes alf, cadete cad, comandante cmt cmte, expedicionario exp, aviador aviad,
  padre pe, frei fr, madre me, monsenhor mons, conego con, bispo bp, diacono diac, pastor pr,
  reverendo rev, presbitero presb, papa, barao br, visconde visc, marques mq, duque dq,
  princesa psa, jardim jd jard, vila vl, parque pq, conjunto cj conj, distrito dist distr`);

export const OTHER_ABBREVIATIONS = entries(`
  sao s, santo sto, santa sta, nossa n nsa, senhora sra, senhor sr, junior jr, sobrinho sobr`);

/** Words that never tell two places apart. Registers shorten "Dom" and "Dona" to "D." and "Da.". */
export const FILLERS = new Set('de da do das dos d e em na no dom dona bairro'.split(' '));

const UNITS = entries(`
  um primeiro i, dois segundo ii, tres terceiro iii, quatro iv, cinco v, seis vi, sete vii,
  oito viii, nove ix, dez x, onze xi, doze xii, treze xiii, quatorze catorze xiv, quinze xv,
  dezesseis xvi, dezessete xvii, dezoito xviii, dezenove xix, vinte xx, xxi, xxii, xxiii, xxiv,
  xxv, xxvi, xxvii, xxviii, xxix, trinta xxx, xxxi`);

/** Up to 31, for the dates, popes and emperors that streets are named after. */
export const NUMBERS = UNITS.map((names, index) => [String(index + 1), ...names]);
