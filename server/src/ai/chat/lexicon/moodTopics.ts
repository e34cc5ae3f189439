import {parseTopicTable} from './topic.js';

export const MOOD_TOPICS = parseTopicTable(
  'mood',
  `
cozy | cozy | ; feel-good, whimsical, slice of life | | cosy, comfort, comforting, comfy, warm, wholesome, gentle, cute, sweet, adorable, charming, low stakes, nothing bad happens, warm hug, warm and fuzzy, rainy day, sick day, sick in bed, hungover, hangover cure, relaxing, relax, unwind, chill, soothing, long day, stressed, feeling anxious, no villain, no conflict
feel-good | cozy | feel-good; friendship, found family, underdog | heartwarming | happy, happier, happiness, happy ending, cheer me up, cheer up, cheer her up, cheer him up, cheering up, pick me up, feel better, smile, smiling, joy, joyful, upbeat, cheerful, positive, optimistic, lift my spirits, lift my mood, feeling down, feeling low, feeling sad, feeling blue, feeling depressed, im depressed, im sad, been down, been depressed, bad day, rough day, faith in humanity, good mood, lighthearted, light, lighter, easy watch, easy to watch, easygoing, palate cleanser, palette cleanser, good vibes, eye bleach
funny | funny | | | funnier, funniest, hilarious, laugh, laughing, laughter, laugh out loud, humor, humour, humorous, joke, crack up, in stitches, hysterical
romantic | romantic | love story; first love, romcom | | love story, fall in love, falling in love, falls in love, in love, about love, true love, date night, chemistry, swoon, soulmate, valentine, believe in love, love movie, love film, first date, date movie
thrilling / Nothing tense | thrilling | tense; claustrophobic, chase | suspense | tense, tenser, tension, suspenseful, intense, intensity, gripping, edge of my seat, edge of your seat, edge of the seat, edge of our seats, on edge, nail biting, nail biter, heart pounding, heart racing, stressful, anxiety, white knuckle, exciting, thrill, riveting, high stakes, keep me hooked, anxiety inducing, panic attack, keep you hooked, keeps you hooked
scary / Not scary | scary | ; creepy, supernatural | | scarier, scariest, scare, scared, terrifying, terrify, terrified, frightening, frighten, spooky, horrifying, nightmare, keep me up at night, sleep with the lights on, halloween
dark | dark | ; bleak, disturbing, gritty | | darker, darkest, grim, heavy, twisted, sinister, cynical
mind-bending | mind-bending | ; twist, nonlinear, unreliable narrator, surreal | | mindfuck, mind fucking, mindfucked, mindf, mind blowing, mind blown, blow my mind, blew my mind, blow your mind, mind bender, mind trip, mind boggling, mind twisting, mind game, mess with your head, mess with my head, messes with your head, mess with your mind, mess with my mind, messes with your mind, fuck with your head, fuck with my head, fuck with your mind, fuck with my mind, fucks with your head, fucks with your mind, brain melting, brain hurt, head scratcher, confusing, confused, complex plot, complicated plot, question reality, question everything, second viewing, multiple viewings, watch twice, pay attention, open to interpretation, ambiguous, second watch, hold your hand, hold my hand, dont hold your hand, doesnt hold your hand, brain fuck, brainfuck, head trip, what just happened, makes no sense, explained video
emotional | emotional | ; bittersweet, tearjerker | | moving, touching, poignant, heartfelt, emotion, emotionally, feels, feel something, powerful, hit me hard, hits hard, cathartic, moved me
tear-jerking / Nothing sad | emotional | tearjerker; grief, tragic love, illness | | tearjerker, cry, crying, cried, sob, sobbing, bawl, bawling, weep, tears, tear up, sad, sadder, saddest, sadness, heartbreaking, heart wrenching, gut wrenching, devastating, tragic, tragedy, gut punch, wreck me, destroy me, break my heart, tissues
adventurous / No adventure | adventurous, Adventure | ; quest, treasure hunt, epic | | adventure, journey, escapism, escapist, swashbuckling, exploration, exploring, expedition
inspiring | inspiring | ; underdog, true story, mentor, feel-good | | inspirational, inspire, inspired, inspiration, uplifting, motivational, motivating, motivate, motivated, motivation, hopeful, life affirming, worth living, appreciate life, empowering, perseverance, never give up, overcoming, overcome, adversity, determination, hard work, follow your dreams, better person, self improvement, pumped, life together, get off the couch, turn my life around, turns his life around
quirky | quirky | ; deadpan, whimsical, indie | | offbeat, eccentric, oddball, odd, unconventional, kooky, off kilter, unusual, awkward, unique
thoughtful | thoughtful | philosophical; social commentary | | thought provoking, make me think, makes me think, make you think, makes you think, made me think, think about, thinking, deep, deeper, profound, meaningful, cerebral, intellectual, intelligent, smart, smarter, brainy, introspective, life changing, change my life, changed your life, change the way, outlook, eye opening, stay with you, stays with you, stick with you, sticks with you, big ideas, about ideas, new perspective, different perspective on life, perspective on life, change my perspective, changed your perspective, see the world differently
`,
);

export const TONE_TOPICS = parseTopicTable(
  'tone',
  `
twisty / No twists | mind-bending | twist; unreliable narrator, whodunit, nonlinear | twist, twist ending, surprise ending, plot twist | twists and turns, unpredictable, unexpected ending, shocking ending, surprising ending, see coming, saw coming, see it coming, big reveal, reveal, jaw drop, jaw dropping, double cross, great ending, crazy ending, speechless, in shock, shocked, twist at the end, mind blowing ending
psychological | mind-bending | psychological; unreliable narrator, obsession, mental illness | psychological thriller | psychologically, psyche, psychology, in your head
philosophical | thoughtful | philosophical; identity, arthouse | philosophy, existentialism | existential, meaning of life, existence, human condition, human nature, mortality, consciousness, spiritual, spirituality, free will, metaphysical, nihilism, nihilistic, what it means to be human, meaninglessness, absurdism, camus, sartre, nietzsche, kafkaesque
surreal | mind-bending | surreal; dreams, absurd, arthouse | surrealism, psychedelic, hallucination | trippy, trip out, dreamlike, dreamy, fever dream, lynchian, acid, lsd, shrooms, mushrooms, tripping, abstract, experimental, avant garde, while high, when high, stoned
weird | quirky | surreal, absurd; cult classic, dark comedy | bizarre | weirder, weirdest, strange, strangest, absurd, absurdist, wtf, what the fuck, what did i just watch, bonkers, batshit, out there
disturbing | dark | disturbing; bleak, psychological, body horror | depravity, sadism, torture | fucked up, messed up, screwed up, shocking, uncomfortable, disturbed, traumatizing, traumatize, hard to watch, harrowing, depraved, sickening, controversial, taboo, extreme, scarred
bleak / Nothing bleak | dark | bleak; melancholy, disturbing, addiction | despair | depressing, hopeless, hopelessness, miserable, misery, soul crushing, feel empty, feeling empty, sad ending, bad ending, unhappy ending, no happy ending, without a happy ending, dark ending, downer, everyone dies, bleaker, bleakest, leave me empty, dead inside, empty inside, emotionally drained, ruin my day
gritty | dark | gritty; noir, violent, bleak | | raw, grimy, grounded, hard hitting, seedy, unflinching
realistic | thoughtful | ; slice of life, character study, gritty, true story, indie, slow burn | realism | believable, authentic, true to life, down to earth, honest, naturalistic, relatable
violent / Low violence | Action, Horror, War, Crime | violent, gory | violence, brutality, massacre | brutal, ultraviolent, ultraviolence, body count, carnage
gory / No gore | Horror | gory; body horror | gore, splatter | bloody, blood, gruesome, graphic, gross, disgusting, guts
creepy | scary | creepy; atmospheric, slow burn, psychological | eerie | unsettling, unnerving, dread, uneasy, unease, ominous, chilling, foreboding, under your skin, under my skin, something is off, somethings off, creep me out, creeped out
atmospheric | | atmospheric; slow burn, visually stunning, melancholy | | atmosphere, moody, haunting, immersive, hypnotic, ambience, ambiance, brooding
slow-burning / Nothing slow | thoughtful | slow burn; atmospheric, arthouse | | slow burn, slow burner, slow, slower, slow paced, slow moving, builds slowly, slow build, meditative, contemplative
quiet | thoughtful | slice of life; melancholy, character study, slow burn, indie | | slice of life, calm, calmer, calming, peaceful, understated, subtle, low key, mellow, everyday life, ordinary people, ordinary life, daily life, nothing happens, nothing really happens, not much happens, no plot, mundane, mumblecore, minimalist
fast-paced | thrilling | fast-paced; action-packed, chase | | fast, faster, non stop, relentless, adrenaline, high octane, high energy, never lets up, energetic, frantic, wild ride, keep me awake, short attention span, gets bored, easily bored, grabs you, hooks you, hook me, no dull moment, never a dull moment
mindless | | ; action-packed, blockbuster, silly, campy | | popcorn, brainless, dont want to think, no thinking, dont have to think, turn my brain off, turn off my brain, brain off, switch off, dumb fun, over the top, blockbuster, guilty pleasure
fun | funny | ; feel-good, witty, action-packed, fast-paced | | entertaining, crowd pleaser, good time, playful
epic | adventurous | epic; visually stunning, ancient world | | grand scale, large scale, sweeping, sprawling, saga, huge battles, big battles, battle scene
stylish | | stylish; noir, visually stunning | neon | stylized, stylised, slick, cool, sleek, synth, synthwave, aesthetic
visually stunning | | visually stunning; atmospheric, stylish, arthouse | | cinematography, visual, visually, gorgeous, stunning, beautiful, beautifully, beautifully shot, well shot, eye candy, breathtaking, scenery, landscape, imagery, colorful, colourful, vibrant, 4k, special effects, photography, camera work, like a painting, every frame, beautiful cinematography, visually beautiful, pretty colors, pretty colours
melancholy | emotional | melancholy; bittersweet, loneliness | | melancholic, wistful, somber, sombre, longing, yearning, pensive
bittersweet | emotional | bittersweet; melancholy | | dramedy, comedy drama, funny and sad, sad but funny, funny but sad, laugh and cry, happy sad, tragicomedy
nostalgic | cozy | nostalgic; childhood, coming of age | nostalgia | retro, throwback
whimsical | quirky | whimsical; fairy tale, magic | | whimsy, magical, enchanting, sense of wonder, magical realism, imaginative, childlike
witty | funny | witty; dialogue-driven, satire | | wit, clever, banter, snappy, sarcastic, sarcasm, smart comedy, intelligent comedy, clever comedy, quotable, one liner, fast talking
deadpan | quirky | deadpan; dark comedy, absurd | | dry humor, dry humour, dry comedy, dry wit, dry, british humor, british humour
darkly funny / No dark comedy | funny | dark comedy; satire, deadpan | dark comedy, black comedy, black humor | dark humor, dark humour, black humour, gallows humor, darkly comic, morbid, dark sense of humor
silly | funny | silly; slapstick, absurd, parody | slapstick | goofy, stupid, dumb, ridiculous, wacky, zany, screwball, physical comedy, idiot
raunchy | funny | raunchy; stoner | sex comedy | crude, vulgar, dirty, gross out, toilet humor, adult comedy, offensive, politically incorrect, swearing
cheesy | | campy; silly | b movie | campy, camp, corny, so bad its good, trashy, schlock, grindhouse, kitsch
sappy | romantic | ; romcom, tearjerker, tragic love, wedding | | mushy, soppy, sentimental, schmaltzy, saccharine, melodramatic, lovey dovey
steamy / No sex scenes | | erotic; raunchy, infidelity | erotic, nudity, seduction, sex scene, eroticism | sexy, sex, sexual, sensual, spicy, sexuality, lust
dialogue-driven | | dialogue-driven; witty, character study | | dialogue, dialog, conversation, talking, talky, monologue, well written, great writing, good writing, sharp writing, screenplay, script, sorkin, people talking
character-driven | | character study; antihero, dialogue-driven | character study | character development, character arc, complex character, great acting, good acting, amazing acting, performance, acting
nonlinear | mind-bending | nonlinear; unreliable narrator, twist | nonlinear timeline | out of order, non chronological, told backwards, flashback, different perspectives, multiple perspectives
claustrophobic | thrilling | claustrophobic; tense, psychological | claustrophobia, trapped, confined | bunker, locked in, stuck in
indie | | indie; arthouse, cult classic | independent film | independent, low budget, small budget, sundance, a24
arthouse | thoughtful | arthouse; visually stunning, surreal, slow burn | | artsy, arty, artistic, art film, criterion, auteur, poetic, pretentious, symbolism
lesser-known | | ; indie, cult classic, arthouse | | underrated, hidden gem, gem, obscure, overlooked, little known, unknown, under the radar, underappreciated, never heard of, less known, not well known, not mainstream, deep cut, havent heard of, nobody talks about, no one talks about, nobody knows, less popular
classic | | classic; black and white | | golden age, old hollywood, timeless, essential
black-and-white | | black and white | | b and w, monochrome
`,
);
