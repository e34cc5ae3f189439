import {parseTopicTable} from './topic.js';

/** Themes of relationships, inner life, society, work, culture and place. */
export const LIFE_TOPICS = parseTopicTable(
  'theme',
  `
coming of age | | coming of age; teen, first love, childhood | coming of age, adolescence | growing up, grow up, youth, loss of innocence, young adult
high school | | high school, teen; coming of age | high school, teenager, prom | teen, teenage, high schooler, school, ya
college | | college; raunchy | college, university, fraternity | campus, frat
parties | funny | party; raunchy, teen, college, stoner | | partying, house party, party movie, night out, clubbing, rave
childhood | | childhood; coming of age, nostalgic | childhood | group of kids, kids on bikes, eyes of a child, being a kid, child protagonist
friendship | | friendship; found family | friendship | bromance, best friend, group of friends, camaraderie, brotherhood, male bonding
unlikely friendships | cozy | odd couple; friendship, mentor, found family, aging | | unlikely friends, unlikely bond, unexpected friendship, unlikely duo, odd couple, grumpy old man
found family | cozy | found family; friendship | | chosen family, ragtag
outsiders | quirky | ; loneliness, bullying, coming of age, identity | outcast, misfit | fit in, didnt fit in, dont fit in, doesnt fit in, weirdo, nerd, geek, loser
hanging out | | ; slice of life, friendship, dialogue-driven, stoner | | hangout, hangout movie, just vibes
family ties | | family; dysfunctional family, siblings | family relationships | about family, about a family, family drama, family dynamic
dysfunctional families | | dysfunctional family; family | dysfunctional family | dysfunctional, broken family, broken home
fathers | emotional | fatherhood; family | father son relationship, father daughter relationship, fatherhood | father, father and son, father son, father and daughter, father daughter, single dad, parenting, parenthood, father figure
mothers | emotional | motherhood; family | mother daughter relationship, mother son relationship, motherhood, pregnancy | mother, mother and daughter, mother daughter, mother and son, single mom, pregnant
siblings | | siblings; family | sibling | brothers, sisters
marriage | | marriage; divorce, infidelity | marriage, married couple | husband and wife, married life
relationships | romantic | love story; marriage, bittersweet, dialogue-driven, indie | | relationship, dating, long distance
breakups | emotional | divorce; bittersweet, love story, marriage, melancholy | divorce, breakup | break up, broke up, broken up, breaking up, dumped, heartbreak, heartbroken, broken heart, my ex, moving on, falling apart, falling out of love, failing relationship
love that doesn't last / No sad love stories | romantic | ; bittersweet, tragic love, love story, melancholy | | dont end up together, doesnt end up together, do not end up together, doesnt get the girl, unrequited, unrequited love, one that got away, right person wrong time
toxic relationships | dark | ; obsession, marriage, infidelity, psychological | | toxic, toxic love, abusive relationship, unhealthy relationship, dysfunctional relationship, obsessive love, gaslighting, codependent
weddings | | wedding; romcom | wedding, bride |
chance encounters | romantic | ; love story, dialogue-driven, bittersweet | | two strangers, strangers meet, chance meeting, brief encounter, walking and talking, walk and talk
first love | romantic | first love; coming of age, teen | first love | young love, teen romance, crush, summer romance
forbidden love | romantic | forbidden love; tragic love | forbidden love | star crossed, age gap, forbidden romance
tragic love | romantic | tragic love; tearjerker | | doomed love, doomed romance, tragic romance, sad romance, sad love story
love triangles | romantic | love triangle | love triangle |
enemies to lovers | romantic | enemies to lovers, fake relationship; romcom | | fake dating, friends to lovers, opposites attract
affairs | | infidelity; erotic, love triangle | infidelity, adultery, affair | cheating, cheats, unfaithful
LGBTQ stories | | lgbtq | gay, lesbian, lgbt, transgender, homosexuality | lgbtq, queer, trans, sapphic, bisexual, coming out story
grief | emotional | grief; tearjerker, melancholy | grief, mourning, loss of loved one | grieving, loss, losing someone, passed away, death, bereavement, coping
doomed heroes | emotional | ; tearjerker, bleak, redemption | | main character dies, protagonist dies, hero dies, dies at the end, dies in the end, self sacrifice, sacrifices himself
illness | emotional | illness; tearjerker, disability | cancer, terminal illness, dementia, alzheimer | terminally ill, dying, disease
mental health | | mental illness; psychological | mental illness, schizophrenia, psychiatrist, mental institution, bipolar | mentally ill, mental disorder, asylum, psych ward, therapy, therapist, ptsd, trauma, ocd
depression | emotional | mental illness, melancholy; loneliness, grief, character study | depression, suicide | depressed, suicidal, emptiness, numb, apathy
losing one's mind | mind-bending | unreliable narrator; psychological, mental illness, obsession, surreal | insanity, madness, delusion | insane, going insane, goes insane, going crazy, goes crazy, going mad, goes mad, loses his mind, loses her mind, loses their mind, losing his mind, losing her mind, losing their mind, sanity, descent into madness, breakdown, mental breakdown, unravel, snaps, losing grip
disability | inspiring | disability; autism | disability, autism, wheelchair, deaf | disabled, autistic, aspergers
loneliness | | loneliness; melancholy, character study | loneliness, isolation, loner, alienation | lonely, solitude, isolated, introvert, introverted, socially awkward, social anxiety, feel alone, being alone, disconnected, shy, alone
finding yourself | thoughtful | midlife crisis; identity, coming of age, bittersweet, travel, character study, loneliness | self discovery, midlife crisis | find yourself, find myself, finding himself, finding themselves, feel lost, feeling lost, lost in life, aimless, directionless, purpose, in a rut, quarter life crisis, soul searching, starting over, fresh start, new life, hate my job, hates his job, quits, dead end job, doing with my life, do with my life, twenties, leave everything behind, leaves everything behind, slacker, stuck in a rut, stuck in a dead end job, stuck in life, hating your life, hate my life, hates his life, quit your job, quit my job, quits his job, no direction, existential crisis
growing old | emotional | aging; grief | old age, elderly, aging, retirement | ageing, getting old, getting older, old man, old people, passage of time
identity | thoughtful | identity | identity crisis | double life
obsession | dark | obsession; psychological, character study | obsession | obsessive, obsessed, perfectionism, perfectionist, perfection, greatness, be the best, at all costs, at any cost
redemption | emotional | redemption | redemption | second chance, forgiveness, guilt, atonement
underdogs | inspiring | underdog; sports, mentor | underdog | against the odds, against all odds, comeback, training montage
mentors | inspiring | mentor; coming of age | mentor, teacher, coach | teaching, professor, apprentice, protege
geniuses | | genius; science | genius, prodigy, mathematician, savant | math, maths, mathematics, high iq, smartest, highly intelligent, intelligent protagonist, smart protagonist, intelligent character, smart character, gifted
science | thoughtful | science; genius | scientist, physics, inventor | scientific, engineering
bullying | | bullying; high school, teen | bullying, bully | bullied
abuse | dark | domestic abuse; disturbing | child abuse, domestic violence, rape, sexual abuse | abusive, sexual assault, sexual violence
race | thoughtful | racism; social commentary, slavery | racism, slavery, civil rights, segregation | racial, racist, discrimination, prejudice, african american, black history
class | thoughtful | class; social commentary | poverty, class differences, working class | inequality, rich and poor, eat the rich, rich people, homeless
social commentary | thoughtful | social commentary; satire, class | consumerism | society, social issues, modern life, morality, moral dilemma, ethics, ethical
women in the lead | | female lead; feminism | female protagonist, heroine | female lead, strong female, strong woman, strong women, female character, female led, women, female, girl power, feminist, feminism, girls night
faith | thoughtful | religion; philosophical | religion, priest, christianity, church | religious, god, christian, atheism, atheist, bible, biblical, buddhism
immigration | | immigration | immigrant, refugee | culture clash
satire | funny | satire; social commentary, dark comedy, parody | satire | satirical
parodies | funny | parody; silly, slapstick | parody, spoof |
fourth-wall breaks | quirky | ; parody, satire, witty | | meta, self aware, fourth wall, 4th wall, talks to the camera, talks to the audience
mockumentaries | funny | mockumentary | mockumentary |
sitcoms | funny | sitcom | sitcom |
stand-up | funny | stand-up | stand-up comedy | comedy special
comedians playing it straight / No comedians playing it straight | | ; character study, bittersweet | | against type, serious role, dramatic role, comedian in a serious role, comedic actor, comedy actor
sketch comedy | funny | sketch comedy | sketch comedy | sketch
boxing | Sport | boxing; sports | boxing, boxer | mma, ufc, wrestling
football | Sport | football, soccer; sports | football, soccer | nfl
baseball | Sport | baseball | baseball |
basketball | Sport | basketball | basketball | nba
competitions | | competition | competition, tournament, contest | rivalry
musicals | Music | musical; dance | musical | broadway, sing along, singing
great soundtracks | | ; music, stylish, nostalgic | | soundtrack, great music, good music, great score
dance | | dance | dancer, ballet | dancing
art | | art; writers | painter, artist, painting | creativity, creative process
writers | | writers | writer, novelist, screenwriter, poet | author, writers block
filmmaking | | hollywood, filmmaking | filmmaking, movie star, film director | movies about movies, making movies, film industry, show business, showbiz
fame | | ; hollywood, music, biopic | fame, celebrity | stardom, getting famous
food | | food | chef, cooking, restaurant, baking | cook, culinary, foodie, hungry, kitchen
fashion | | fashion | fashion | modeling
the workplace / No workplace | | workplace; business | workplace, office, coworker | cubicle, 9 to 5
medicine | | medical | hospital, doctor, surgeon, nurse | medical
Christmas | cozy | christmas | christmas, santa | xmas, festive, holiday movie, holiday season
animals | | animals, talking animals; dogs, nature | animal, wildlife | pet, horse
dogs | | dogs; animals | dog, puppy |
nature | | nature; wilderness, animals | environment | climate change, environmental
road trips | | road trip; travel | road trip, road movie | on the road, cross country, hitchhiking
travel | adventurous | travel; road trip | backpacking | traveling, travelling, wanderlust, abroad, see the world, vacation, exotic
summer | cozy | ; coming of age, nostalgic, first love, teen | summer, summer camp | summertime, summery
autumn | cozy | ; nostalgic, small town, college, halloween | autumn | autumnal, fall vibes, fall movie, fall weather
small towns | | small town | small town, rural | countryside, village, americana, southern gothic, deep south, backwoods, midwest
suburbia | | suburbia | suburb | suburban
New York | | new york | new york, manhattan, brooklyn | nyc
Los Angeles | | los angeles; hollywood | los angeles | california
London | | london | london | england
Paris | | paris | paris | france
Japan | | japan; samurai | japan, tokyo |
India | | india, bollywood | india, mumbai |
Italy | | italy | italy, rome, venice |
book adaptations | | based on a book | based on novel | based on a book, based on books, based on a novel, adaptation
Stephen King | | stephen king | stephen king |
big casts | | ensemble | ensemble cast | ensemble, all star cast, star studded
sequels | | sequel | sequel |
remakes | | remake | remake | reboot
all-time greats | | ; classic | | best movies of all time, greatest movies, greatest films, best movies ever, best films ever, before i die, before you die, before they die, everyone should see, everyone should watch, everyone must see, again for the first time, must see, must watch, perfect movie
`,
);
