/** Words of asking, praising and chatting, which say nothing about what a title should contain. */
export const REQUEST_WORDS = new Set(
  `recommend recommends recommended recommending recommendation recommendations suggest suggested
  suggesting suggestion suggestions recs rec request requests appreciate appreciated advance cheers
  greatly reddit subreddit sub thread post posted lurker imdb letterboxd trailer spoiler spoilers
  watch watched watching rewatch rewatched rewatching seen viewing viewer viewers audience binge binged
  stream streaming cinema cinematic flick flicks movie movies film films title titles genre genres
  similar similarly example examples type types sort sorts kinda sorta style styles theme themes themed
  tone element elements aspect aspects concept concepts premise plot plots storyline narrative scene
  scenes setting protagonist protagonists lead leads main actor actors actress director directors directed
  starring featuring features feature involve involves involving involved revolve revolves revolving
  focus focuses focused focusing centered centred depict depicts depicting depiction portray portrays
  portrayed portrayal explore explores deals dealing contain contains include includes including
  prefer preferably preferred preference ideally necessarily specifically specific particular particularly
  especially basically essentially generally mainly mostly usually typically typical obviously obvious
  definitely absolutely totally completely extremely incredibly highly truly genuinely honestly literally
  seriously fairly somewhat slightly overly recently lately currently previously already anymore somehow
  enjoy enjoyed enjoying enjoyable loved loves loving liked likes liking adore adored hated hates
  dislike disliked fan fans favorite favorites favourite favourites fav favs fave faves sucker hooked
  amazing awesome excellent fantastic brilliant incredible wonderful decent solid quality superb
  masterpiece masterpieces greatest interesting interested intriguing fascinating engaging compelling
  captivating boring bored awful terrible horrible crappy overrated mainstream popular famous
  searching seeking craving itch scratch mood moods vibe vibes feeling feelings felt lines vein
  list lists ones stuff etc ideas options choices bonus points required optional describe explain
  title says pretty tonight weekend yesterday evening friday saturday sunday monday ages haha lol wow
  edit update thanks thx pls plz folks guys anybody anyone whatever nope yeah hmm okay welcome
  minutes hours runtime length rated rating shorter longer newer older picks pick instead surprise random
  ending endings beginning credits throughout overall level proper properly actual cliche cliches generic
  cheap budget standard benchmark category related regarding towards toward within along beyond besides
  though although however whether either neither several bunch couple ago until everyone everybody
  top rent none sense different stand sucked hard tired happen part spend assume somewhere
  set sets person persons year years month months week weeks end ends turns turn nobody limits least
  question strong normal changes across finish capture captures becoming inducing wish poster lockdown
  tried asleep fell role roles understood understand events second read middle hold hate rest reason
  requesting original finished blown driven flew non exact opposite point becomes screen usual later
  experience total convince hits view`.split(/\s+/),
);
