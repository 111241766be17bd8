export const CITATIONS = {
  mosteller: 'Mosteller RD. N Engl J Med 1987;317(17):1098.',
  duBois: 'Du Bois D, Du Bois EF. Arch Intern Med 1916;17(6):863–871.',
  bergstra: 'Bergstra A et al. Eur Heart J 1995;16(5):698–703.',
  kresoja: 'Kresoja KP et al. PLoS One 2019;14(12):e0226561.',
  heartFailureVo2: 'PubMed Central PMC6689258.',
  dijkhuizen: 'Dijkhuizen P et al. Pflügers Arch 1977;369:223–231.',
  fick: 'Fick A. Sitzungsber Phys Med Ges Würzburg 1870;2:XVI–XVII.',
  rosenkranz: 'Rosenkranz S, Preston IR. Eur Respir Rev 2015. doi:10.1183/16000617.0062-2015.',
  naeije: 'Naeije R et al. Eur Respir J 2013;41(1):217–223.',
  humbert: 'Humbert M et al. Eur Heart J 2022;43:3618–3731.',
  zeder: 'Zeder K et al. Eur Respir J 2022;60:2103181.',
  vWaveConvention:
    'PCWP from V-waves is a study-protocol convention with no published source known.',
};
