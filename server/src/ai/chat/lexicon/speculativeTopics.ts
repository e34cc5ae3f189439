import {parseTopicTable} from './topic.js';

/** Themes of science fiction, fantasy and horror. */
export const SPECULATIVE_TOPICS = parseTopicTable(
  'theme',
  `
superheroes | | superhero; comic book, marvel, dc | superhero | cape, caped
superpowers | | psychic; superhero, supernatural | superpower, telekinesis | super power, special powers, special abilities, supernatural powers, supernatural abilities
Marvel | | marvel | marvel comic | mcu
comic books | | comic book | based on comic, graphic novel | comic
space | Science Fiction | space; aliens | astronaut, spaceship, spacecraft, outer space, space travel | space exploration, space opera, space station, other planets, planet, galaxy, cosmos, mars, nasa, the universe
hard sci-fi | thoughtful | ; science, space, artificial intelligence, philosophical, time travel | | hard science fiction, realistic sci fi, smart sci fi, cerebral sci fi, intelligent sci fi, high concept, scientifically accurate
aliens | Science Fiction | aliens; space | alien, extraterrestrial, ufo, alien invasion, first contact |
AI and robots | Science Fiction | artificial intelligence, robots; cyberpunk | artificial intelligence, robot, android, cyborg | ai, sentient, singularity, machine consciousness
technology | thoughtful | internet, hackers; artificial intelligence, virtual reality, surveillance, cyberpunk | computer, surveillance | tech, silicon valley
hackers and the internet / No hackers | | hackers, internet; surveillance, virtual reality | hacker, internet | hacking, social media, programming, programmer, cyber, cybersecurity, dark web, online
time travel | mind-bending | time travel; time loop | time travel, time machine, time traveler | time traveling, time travelling, paradox, back in time, timeline, time manipulation
time loops | mind-bending | time loop; time travel | time loop | same day, reliving, relives, over and over, loop, stuck in the same day, stuck in a loop, stuck in a time loop, repeats the same day
dystopias | Science Fiction | dystopia; cyberpunk, post-apocalyptic | dystopia, dystopian, totalitarian | orwellian, oppressive, authoritarian, near future, utopia, utopian, big brother
the apocalypse / No apocalypse | | post-apocalyptic; dystopia, pandemic, disaster, survival | apocalypse, post-apocalyptic, wasteland | apocalyptic, post apocalypse, end of the world, world ending, world ends, last man on earth, doomsday, nuclear war, collapse of society, end of humanity, world is ending, world is about to end, last day on earth, last person on earth, last people on earth
cyberpunk | Science Fiction | cyberpunk; dystopia, artificial intelligence, virtual reality | cyberpunk | tech noir
false realities | mind-bending | virtual reality, alternate reality; dreams, unreliable narrator, surreal | virtual reality, simulation, simulated reality | reality, vr, whats real, what is real, isnt real, not real, fake world, artificial world, illusion
parallel worlds | mind-bending | alternate reality; time travel | parallel universe, parallel world, alternate reality, multiverse | alternate universe, dimension, alternate history, alternate timeline, quantum
doubles and clones / No doubles or clones | mind-bending | clones; identity | doppelganger, clone, twins | cloning, lookalike, evil twin, body double
dreams | mind-bending | dreams; surreal | subconscious | lucid dream, lucid dreaming, dreaming, dream world
memory | mind-bending | memory; identity, unreliable narrator | amnesia, memory loss | no memory, cant remember, doesnt remember
experiments | Science Fiction | ; science, body horror, psychological, clones | experiment, mad scientist, genetics | social experiment, genetic engineering
monsters | | monsters; kaiju, aliens | monster, creature, kaiju | creature feature, giant monster, beast
human cruelty | dark | ; bleak, disturbing, social commentary | | humans are the real monsters, humans are the monsters, people are the real monsters, humans are the bad guys, humans are the villains, worst of humanity, dark side of humanity, cruelty
cosmic horror | scary | ; body horror, monsters, atmospheric, creepy, cult, surreal | lovecraftian | lovecraft, eldritch, cthulhu, fear of the unknown
dinosaurs | | dinosaurs | dinosaur | dino
disasters | | disaster; survival | disaster, earthquake, tsunami, tornado, volcano, asteroid | natural disaster, catastrophe
pandemics | | pandemic; zombies | pandemic, virus, outbreak, epidemic, plague | infection, quarantine
zombies | Horror | zombies; pandemic | zombie, undead | infected
vampires | | vampires; gothic | vampire |
werewolves | Horror | werewolves | werewolf |
ghosts | scary | ghosts, haunted house; supernatural, gothic | ghost, haunted, haunted house, poltergeist | ghost story
possession | scary | demons; supernatural | demon, demonic, exorcism, possessed, satanic | occult
the devil / No devil | | ; demons, religion, supernatural | devil, satan, lucifer | deal with the devil, antichrist
evil children | scary | ; creepy, motherhood, demons | | evil kid, evil child, creepy kid, creepy child, creepy children, killer kid, kid is evil, child is evil
jump scares | scary | ; haunted house, demons, slasher, found footage, ghosts | | jumpscare
the supernatural / Nothing supernatural | | supernatural; ghosts, demons | supernatural, paranormal | psychic, curse, cursed
witches | | witches; folk horror, magic | witch, witchcraft, coven |
cults | dark | cult; folk horror | sect, commune, cult leader | secret society, brainwashing, ritual
cult classics | quirky | cult classic | cult film | cult movie, cult following, midnight movie
folk horror | scary | folk horror; cult, witches | pagan | folklore
slashers | Horror | slasher; serial killer | slasher | final girl, masked killer
body horror | Horror | body horror; gory | mutation |
found footage | Horror | found footage; mockumentary | found footage | handheld
home invasion | thrilling | home invasion; claustrophobic, slasher, tense | home invasion, intruder | break in, breaks into, stalker, stalked, stalking
deadly games | thrilling | death game; competition, claustrophobic, survival, dystopia | deadly game | death game, survival game, fight to the death, escape room, last man standing, kill each other, sick game, twisted game
gothic tales / Nothing gothic | | gothic; haunted house, vampires | gothic | victorian, macabre
magic | Fantasy | magic; high fantasy, witches | wizard, sorcerer, magic | sorcery, spell
high fantasy | Fantasy | high fantasy; quest, swords, dragons, magic | elves | epic fantasy, sword and sorcery, fantasy world, world building, dungeons and dragons, dnd
fairy tales | Fantasy | fairy tale; whimsical, magic | fairy tale | fable, princess, dark fantasy
mythology | | mythology; ancient world | mythology | myth, greek gods
dragons | Fantasy | dragons | dragon |
the afterlife / No afterlife | | afterlife; ghosts, philosophical | afterlife, heaven, reincarnation, purgatory | life after death, immortality, immortal
Studio Ghibli | | studio ghibli; anime | | ghibli
Pixar | | pixar | |
Disney films | | disney; pixar | | disney movie, disney classic, disney princess, disney
stop motion | Animation | stop motion | stop motion, claymation |
adult animation | Animation | adult animation; anime | adult animation | adult cartoon, adult animated
video games | | video games, video game; virtual reality | video game | gaming, gamer
fate and chance | mind-bending | ; alternate reality, time travel, philosophical, nonlinear, time loop | fate, destiny, coincidence | different paths, different choices, life choices, chaos theory, cause and effect
hidden secrets | mind-bending | ; twist, conspiracy, psychological, creepy, slow burn | | not what it seems, not as it seems, not what they seem, nothing is as it seems, isnt what it seems, dark secret, mysterious, whats going on, what is going on, slowly revealed, rabbit hole, isnt right, not quite right
`,
);
