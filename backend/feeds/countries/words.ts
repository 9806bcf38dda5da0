/** Each table reads "CODE word, word; CODE word". They add what CLDR and world-countries lack. */

export const OTHER_NAMES = `
AE UAE, Émirats, Emirate, Emiraten, VAE; BA Bosnia, Bosnie, Bosnien; BY Weißrussland, Bélarus;
CD DRC, RDC, DR Congo, RD Congo, DR Kongo, Democratic Republic of Congo, eastern Congo, Ostkongo,
République démocratique du Congo, Demokratische Republik Kongo, Demokratischen Republik Kongo;
CG Republic of Congo; CF Centrafrique; CI Elfenbeinküste; CZ Czech Republic;
GB UK, U K, Britain, Great Britain, England, Scotland, Wales, Northern Ireland, Grande-Bretagne,
Angleterre, Écosse, Pays de Galles, Irlande du Nord, Großbritannien, Schottland, Nordirland,
Vereinigten Königreich, Vereinigte Königreich;
MM Burma; MD Moldau; MK Macedonia; PS Palestine, Palästina; SZ Swaziland; TL East Timor; TR Turkey;
NL Niederlanden; TT Trinidad; US US, U S, USA, America, Vereinigten Staaten;
VA Vatican, Vatikan, Holy See`;

export const OTHER_ADJECTIVES = `
AR Argentinian; BA Bosnian; DE Deutsche, Deutschen; DK Dane; DO Dominican;
ES Spaniard; FR Franzosen;
GB Briton, Scottish, Welsh, Briten; KR Korean; PH Philippine; RU Russen; SA Saudi; SE Swede;
TR Turk; CH Schweizer; CN Chinesen; UA Ukrainer; US Amerikaner`;

/** Without their endings. */
export const GERMAN_ADJECTIVES = `
AE emiratisch; AF afghanisch; AL albanisch; AM armenisch; AO angolanisch; AR argentinisch;
AT österreichisch; AU australisch; AZ aserbaidschanisch; BA bosnisch; BD bangladeschisch;
BE belgisch; BF burkinisch; BG bulgarisch; BH bahrainisch; BI burundisch; BO bolivianisch;
BR brasilianisch; BY belarussisch, weißrussisch; CA kanadisch; CH schweizerisch; CI ivorisch;
CL chilenisch; CM kamerunisch; CN chinesisch; CO kolumbianisch; CU kubanisch; CY zyprisch;
CZ tschechisch; DE deutsch; DK dänisch; DZ algerisch; EC ecuadorianisch; EE estnisch; EG ägyptisch;
ER eritreisch; ES spanisch; ET äthiopisch; FI finnisch; FR französisch; GB britisch, schottisch;
GE georgisch; GH ghanaisch; GL grönländisch; GR griechisch; GT guatemaltekisch; HN honduranisch;
HR kroatisch; HT haitianisch; HU ungarisch; ID indonesisch; IE irisch; IL israelisch; IN indisch;
IQ irakisch; IR iranisch; IS isländisch; IT italienisch; JM jamaikanisch; JO jordanisch;
JP japanisch; KE kenianisch; KG kirgisisch; KH kambodschanisch; KP nordkoreanisch;
KR südkoreanisch; KW kuwaitisch; KZ kasachisch; LA laotisch; LB libanesisch; LR liberianisch;
LT litauisch; LU luxemburgisch; LV lettisch; LY libysch; MA marokkanisch; MD moldauisch;
ME montenegrinisch; MG madagassisch; MK nordmazedonisch; ML malisch; MN mongolisch; MT maltesisch;
MX mexikanisch; MY malaysisch; MZ mosambikanisch; NA namibisch; NE nigrisch; NG nigerianisch;
NI nicaraguanisch; NL niederländisch, holländisch; NO norwegisch; NP nepalesisch;
NZ neuseeländisch; OM omanisch; PA panamaisch; PE peruanisch; PH philippinisch; PK pakistanisch;
PL polnisch; PS palästinensisch; PT portugiesisch; PY paraguayisch; QA katarisch; RO rumänisch;
RS serbisch; RU russisch; RW ruandisch; SA saudisch, saudi-arabisch; SD sudanesisch; SE schwedisch;
SI slowenisch; SK slowakisch; SN senegalesisch; SO somalisch; SS südsudanesisch;
SV salvadorianisch; SY syrisch; TD tschadisch; TH thailändisch; TJ tadschikisch; TM turkmenisch;
TN tunesisch; TR türkisch; TW taiwanisch, taiwanesisch; TZ tansanisch; UA ukrainisch; UG ugandisch;
US amerikanisch; UY uruguayisch; UZ usbekisch; VE venezolanisch; VN vietnamesisch; XK kosovarisch;
YE jemenitisch; ZA südafrikanisch; ZM sambisch; ZW simbabwisch`;

/** Home news names a state or province, and takes the country for granted. */
export const REGIONS = `
US Alabama, Alaska, Arizona, Arkansas, California, Californie, Kalifornien, Colorado, Connecticut,
Delaware, Florida, Floride, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana,
Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska,
Nevada, New England, New Hampshire, New Jersey, New Mexico, Nouveau-Mexique, New York,
North Carolina, North Dakota, Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, South Carolina,
South Dakota, Tennessee, Texas, Utah, Vermont, Virginia, West Virginia, Wisconsin, Wyoming;
CA Alberta, British Columbia, Colombie-Britannique, Manitoba, New Brunswick, Newfoundland,
Nova Scotia, Nouvelle-Écosse, Nunavut, Ontario, Prince Edward Island, Quebec, Saskatchewan, Yukon;
AU New South Wales, Queensland, Tasmania; CN Guangdong, Hubei, Inner Mongolia, Sichuan, Tibet,
Xinjiang, Yunnan; DE Bavaria, Bavière, Baden-Württemberg, Brandenburg, Hessen, Niedersachsen,
Nordrhein-Westfalen, NRW, Rheinland-Pfalz, Saarland, Sachsen, Schleswig-Holstein, Thüringen;
ES Andalusia, Catalonia, Catalogne, Katalonien, Mallorca; FR Alsace, Corsica, Normandie, Normandy;
ID Bali, Sumatra, Sulawesi; IN Assam, Bihar, Gujarat, Karnataka, Kerala, Maharashtra, Rajasthan,
Tamil Nadu, Uttar Pradesh, West Bengal; IT Sicily, Sicile, Sizilien, Sardinia, Tuscany;
NG Niger Delta, Niger State;
PS Gaza, Gazastreifen, West Bank, Cisjordanie, Westjordanland; RU Siberia, Chechnya; SD Darfur`;

/** A city only backs up a country that is named. These add to the capitals' English names. */
export const CITIES = `
AE Dubai; AT Wien; AU Sydney, Melbourne, Brisbane; BR São Paulo, Rio de Janeiro;
CA Toronto, Montreal, Vancouver, Calgary, Edmonton, Winnipeg; CH Zurich, Geneva, Genève, Genf;
CN Pékin, Peking, Shanghai, Shenzhen, Wuhan; CZ Prag; DE Frankfurt, Hamburg, Munich, München, Köln;
DK Kopenhagen, Copenhague; EG Caire, Kairo; ES Barcelona, Barcelone; FR Lyon, Marseille, Toulouse;
GB Londres, Edinburgh, Glasgow, Belfast, Cardiff, Downing Street; GR Athen, Athènes; IL Tel Aviv;
IN Delhi, Mumbai, Kolkata, Chennai, Bengaluru; IQ Bagdad, Mosul; IR Téhéran; IT Naples, Mailand;
JP Tokio, Osaka, Fukushima; LB Beyrouth; NG Lagos; NL Rotterdam; NZ Auckland; PK Karachi, Lahore;
PL Varsovie, Warschau; PT Lisbonne, Lissabon; RU Moscou, Moskau, Kremlin, Kreml;
SY Aleppo, Alep, Damas, Damaskus; TR Istanbul; UA Kiev, Kiew, Kharkiv, Odesa;
US Washington, White House, Maison Blanche, Pentagon, Los Angeles, San Francisco, San Diego,
Chicago, Boston, Seattle, Miami, Atlanta, Dallas, Detroit, Philadelphia, New Orleans, Las Vegas;
ZA Johannesburg`;

/** Names that are also a person, a thing or another place, and so need their context to count. */
export const DOUBTFUL = `
Jordan, Chad, Georgia, Georgian, Géorgie, Island, Chili, Maurice, Malte, Grenade, Salvador, Jersey,
Montserrat, Virginia, Montana, Maine`;

/** What holds a country's word, or is listed as a capital, and says nothing sure about it. */
export const NOT_COUNTRIES = `
Latin America, Latin American, South America, South American, North America, North American,
Central America, Central American, Pan American, Captain America, Copa America, Bank of America,
American Express, sud-américain, nord-américain, latino-américain, Indian Ocean, océan Indien,
Indischer Ozean, Indischen Ozean, West Indian, American Indian, Indian Wells, Gulf of Mexico,
golfe du Mexique, Golf von Mexiko, Gulf of Guinea, Gulf of Oman, South China Sea, East China Sea,
mer de Chine, Sea of Japan, English Channel, Niger River,
Guinea pig, Guinea worm, Guinea fowl, cochon d'Inde,
French fries, French toast, French bulldog, French Quarter, German shepherd, German measles,
berger allemand, Spanish flu, grippe espagnole, Japanese encephalitis, Greek yogurt, Swiss cheese,
Russian roulette, montagnes russes, Dutch oven, Brazil nut, Panama Papers, Panama City Beach,
nail polish, cold turkey, wild turkey, bone china, Deutsche Bank, Credit Suisse, Agence France,
Paris Hilton, Paris Agreement, Denzel Washington, Washington Post, New York Times, Indiana Jones,
Cuba Gooding, Sydney Sweeney, Little Italy, Congo, Kongo, Congolese, Dominique, Réunion, Holland,
Brussels, Jerusalem, Victoria, Hamilton, Kingston, Georgetown, George Town, Jamestown, Douglas,
Stanley, Plymouth, Nassau, San José, San Juan, Male, Sucre, The Valley, Saint John's, Islands`;
