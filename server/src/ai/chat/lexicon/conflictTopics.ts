import {parseTopicTable} from './topic.js';

/** Themes of crime, action, war, history and adventure. */
export const CONFLICT_TOPICS = parseTopicTable(
  'theme',
  `
heists | Crime | heist; con artists | heist, robbery, bank robbery, bank robber, caper | thief, thieves, robber, robbing, rob a bank, stealing
con artists | Crime | con artists; heist, twist | con man, con artist, scam, swindler, grifter, fraud | con men, conned, long con, con movie, hustler, deception, outsmart, outsmarts, mastermind, elaborate plan, one step ahead, pretending to be, pretends to be, impostor, imposter, fake identity
spies | | spy; cold war, conspiracy | spy, espionage, secret agent, cia, mi6, kgb | double agent, intelligence agency
undercover work | Crime | undercover; police, gangsters, spy | undercover | infiltrate, informant
assassins | | assassin; gunfights | assassin, hitman, contract killer | hitmen, hired killer, mercenary
revenge | | revenge; vigilante, violent | revenge, vengeance, avenge | payback, retribution, vendetta, wronged, get even, gets even, fights back, fight back, fighting back, turns the tables
vigilantes | | vigilante; revenge | vigilante | own hands, one man army
badass leads | Action | ; gunfights, vigilante, revenge, assassin, antihero, stylish | | badass, badassery, tough guy, manly, macho, wrong guy, wrong person, underestimated, underestimates, underestimate, retired assassin, messed with the wrong
gangsters | Crime | gangsters, mafia; drugs | gangster, mafia, mob, mobster, organized crime, yakuza | organised crime, crime family, crime boss, triad, rise and fall, rise to power
street life | Crime | ; gangsters, gritty, drugs, racism, coming of age, class | street gang, ghetto, slum, inner city | gang, hood, the streets, rough neighborhood, the projects
the drug trade / No drugs | Crime | drugs; gangsters, addiction | cartel, drug dealer, drug lord, cocaine, drug trafficking | drug, narco, drug dealing, dealer, smuggling, kingpin
addiction | dark | addiction; drugs | addiction, addict, alcoholic, alcoholism, heroin, rehab, junkie | drug use, drug abuse, substance abuse, sobriety, self destruction, self destructive, downward spiral, sober, getting clean, relapse
stoner comedy | funny | stoner; raunchy, silly | stoner, marijuana | weed, pothead
cops | Crime | police; detective, procedural, corruption | police, cop, fbi | law enforcement, procedural, dirty cop, corrupt cop
buddy cops | funny | buddy cop; police | buddy cop | buddy comedy, buddy movie, mismatched, duo
detectives | Crime | detective; whodunit, noir, procedural, serial killer | detective, investigation, private detective | investigate, investigating, investigator, private eye, sleuth, solve a case, solving, cold case, unsolved
whodunits | Mystery | whodunit; detective, murder, twist | whodunit, murder mystery | whodunnit, who done it, who did it, who the killer is, suspects, agatha christie
murder | Crime | murder; whodunit, serial killer | murder, homicide | murderer, killer
serial killers | dark | serial killer; detective, psychological | serial killer | serial murderer, profiler
psychopaths | dark | ; antihero, psychological, serial killer, character study, obsession, disturbing | psychopath, sociopath | psycho, psychotic, psychopathic, sociopathic, manipulative, manipulation, manipulator, narcissist, deranged, unhinged
great villains | dark | ; serial killer, psychological, tense, antihero | | villain, bad guy, antagonist, great villain, best villain, memorable villain
sympathetic villains | | ; antihero, vigilante | | bad guy has a point, villain has a point, villain is right, villain was right, bad guy is right, root for the villain, root for the bad guy, relatable villain
falls from grace | dark | ; antihero, corruption, character study | | becomes the villain, become the villain, becomes the bad guy, becomes evil, turns evil, gets corrupted, corruption arc, fall from grace, downfall, hero to villain, villain origin
villains who win | dark | ; bleak, twist | | villain wins, bad guy wins, antagonist wins, evil wins, killer wins, hero loses, good guy loses, protagonist loses, gets away with it, get away with it
antiheroes | dark | antihero; character study | anti hero | morally grey, morally gray, morally ambiguous, unlikeable, unlikable, terrible person, bad person, asshole, flawed, villain protagonist, is the villain, is the bad guy, nobody is a good guy, no good guys, everyone is bad, everyone is terrible
kidnappings | thrilling | kidnapping; hostages | kidnapping, abduction, hostage, ransom, missing person, disappearance | kidnapped, abducted, goes missing, missing child, captive, captivity, disappears
conspiracies | thrilling | conspiracy; corruption, politics, spy | conspiracy, cover up, paranoia | paranoid, whistleblower, trust no one, cant trust, scandal
corruption | | corruption; politics, conspiracy | corruption | corrupt, injustice
courtrooms | | courtroom | courtroom, lawyer, trial, attorney, jury | legal, court, courtroom drama, law school
prison | | prison | prison, inmate, prison escape | jail, prisoner, prison break, incarcerated
noir | Crime | noir; detective, stylish | film noir, neo-noir, femme fatale | hardboiled, noirish
true crime | Crime | true crime; true story | true crime |
terrorism | | terrorism | terrorist, terrorism | hijacking
chases | thrilling | chase; fast-paced | fugitive, manhunt, car chase | on the run, being hunted, hunted, pursuit, chased
cars | | cars, racing; chase | racing, car race | racer, formula 1, f1, motorsport, getaway driver
shootouts | Action | gunfights; action-packed | shootout, gunfight | gun, gunplay, gun fu, sniper
martial arts | Action | martial arts; samurai | martial arts, kung fu, karate | fight scene, fight choreography, choreography, hand to hand, fighting, fight, wuxia, ninja, hand to hand combat, close combat, fist fight
samurai | | samurai; swords, japan | samurai, ronin | feudal japan
swordplay | | swords; medieval, samurai | sword fight | sword, sword fighting
the military / Nothing military | War | military; anti-war | soldier, army, marine, navy, special forces | military, navy seal, veteran, modern war, iraq, afghanistan
the cost of war | War | anti-war; bleak | anti war | horrors of war, war is hell, reality of war
World War II | War | world war ii; holocaust | world war ii, nazi, wwii | ww2, ww ii, world war 2, world war two, second world war, hitler
World War I | War | world war i | trenches | ww1, wwi, world war 1, world war one, first world war, great war
the Vietnam War / No Vietnam War | War | vietnam war | vietnam, vietnam war |
the Cold War / No Cold War | | cold war; spy | cold war, soviet | ussr, communism
the Holocaust / No Holocaust | | holocaust; world war ii | holocaust, concentration camp, auschwitz | genocide
politics | | politics; corruption | politics, election, president, politician | political, government, white house
revolution | | ; dystopia, politics, class, epic | revolution, rebellion, uprising | anarchy, against the system, rebel, resistance, anti establishment
journalism | | journalism; true story | journalist, journalism, reporter, newspaper | investigative, the media
money and business | | business, money; workplace | wall street, entrepreneur, finance, stock market, greed | business, money, corporate, capitalism, startup, financial, stocks, getting rich, rags to riches, wealth, salesman, ambition, ambitious, success
gambling | | gambling; las vegas | gambling, poker, casino, gambler | vegas, blackjack
royalty | | royalty; period drama | monarchy, royal family | royal, king, queen
period drama | | period drama; royalty, based on a book | 19th century, 18th century | period piece, period film, period movie, costume drama, regency, austen, jane austen, 1800s, period romance
the Middle Ages / Nothing medieval | | medieval; swords, vikings | medieval, knight, middle ages | castle, crusades, dark ages
Vikings | | vikings; medieval, swords, mythology | viking | norse, norse mythology
the ancient world / No ancient world | | ancient world; epic, swords, mythology | ancient rome, roman empire, ancient greece, ancient egypt | ancient, roman, sword and sandal
true stories | | true story; biopic | true story, based on true story | true event, real event, real story, real life, really happened, actually happened, based on real, based on true, stranger than fiction
biopics | | biopic; true story | biography | biographical, real person, real people, life story
survival | thrilling | survival; wilderness, disaster | survival, stranded, shipwreck, castaway | survive, surviving, against nature, man vs nature, against the elements, plane crash, nature is the antagonist, nature is the villain, nature is the enemy, man versus nature
the wilderness / No wilderness | | wilderness; nature, survival | wilderness, jungle, hiking, mountain | woods, forest, outdoors, camping, mountaineering, climbing, off the grid, the wild
the sea / Nothing at sea | | sea; island | ocean, underwater, sailing, submarine | sea, ship, boat, naval, deep sea, nautical
sharks | | sharks; sea | shark |
islands | | island; sea | island | desert island, deserted island, tropical, beach
the desert / No desert | | desert | desert |
snow | | snow | arctic, antarctica, blizzard | snowy, winter, wintry
pirates | | pirates; sea | pirate |
treasure hunts | adventurous | treasure hunt; quest | treasure, treasure hunt, archaeologist | treasure hunting, treasure hunter, archaeology, artifact, lost city, tomb
quests | adventurous | quest; high fantasy, epic | quest | heros journey, long journey, odyssey
flying | | aviation | pilot, airplane, aviation | plane, fighter jet
trains | | trains | railway, subway | on a train, on the train
one location | | claustrophobic; dialogue-driven, psychological | single location | one room, single room, one setting, single setting, one place, same room, confined space, small cast, few characters, bottle movie, bottle episode, chamber piece
sparse dialogue / Plenty of dialogue | | ; atmospheric, slow burn, silent film | | minimal dialogue, little dialogue, no dialogue, little to no dialogue, little or no dialogue, without dialogue, no talking, silent protagonist, quiet protagonist, barely speaks, few words, visual storytelling
one night | | ; fast-paced, dialogue-driven, ensemble | one night, one day | single night, single day, crazy night, wild night, 24 hours, real time, course of a day, course of a night, one night together, over a night, one evening, one crazy day
intertwined stories | | nonlinear, anthology; ensemble | multiple storylines, anthology, interlinked stories | storylines, intertwine, intertwined, intertwining, interconnected, interwoven, intersecting, multiple stories, different stories, separate stories, several stories, vignette, come together, comes together
genre shifts | | ; twist, absurd | | genre shift, genre switch, genre change, changes genre, change genre, switches genre, switch genre, one genre, genre bending, goes off the rails, left turn
long takes | | ; visually stunning, arthouse | | continuous shot, one shot, single shot, one take, single take, tracking shot
practical effects | | ; body horror, monsters, cult classic | | no cgi, without cgi, animatronics
unreliable narrators | mind-bending | unreliable narrator; twist, psychological | unreliable narrator | split personality, multiple personality, all in his head, all in their head, turns out to be the villain, turns out to be the bad guy, turns out to be the killer, bad guy all along, villain all along, killer all along, dead all along
the city at night / No city nights | | ; noir, stylish, atmospheric, loneliness, gritty | nightlife | city at night, at night, nighttime, nocturnal, big city, urban, late night, city lights, neon city, rainy night, night driving, night drive, neon lit, neon soaked
people pushed too far | dark | ; vigilante, revenge, antihero, character study, midlife crisis | | pushed too far, pushed over the edge, pushed to the edge, pushed to the limit, nothing to lose, nothing left to lose, had enough, breaking point, fed up, rampage, loses everything, lost everything, goes berserk, berserk
plans gone wrong | Crime | ; dark comedy, heist, noir, con artists, tense, kidnapping | | goes wrong, go wrong, gone wrong, out of control, out of hand, over his head, over their heads, from bad to worse, wrong place, escalate, escalates, in too deep
smooth talkers | | ; con artists, witty, antihero, business, dialogue-driven | | smooth talker, smooth talking, fast talker, silver tongued, charismatic, charisma, suave, talks his way, cocky, arrogant, cunning
consummate professionals | | ; procedural, workplace, heist | | competence porn, competent, competence, good at their job, good at his job, smart decisions, professionalism
last stands | Action | ; military, underdog, samurai, survival | siege | outnumbered, holds off, hold off, overwhelming odds
battles of wits | thrilling | ; twist, psychological, con artists, detective, genius | | battle of wits, outwit, outwits, interrogation, strategy, strategic, tactical, cat and mouse
`,
);
